export const navigation = {
  Dashboard: 'Início',
  Transactions: 'Transações',
  Reports: 'Relatórios',
  Settings: 'Ajustes',
  add: 'Adicionar transação',
};
