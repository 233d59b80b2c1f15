export const rates = {
  title: 'Cotações',
  rate: 'Cotação',
  add: 'Adicionar cotação',
  updated: 'Atualizada: {{day}}',
  empty: 'Nenhuma cotação ainda',
  emptyMessage: 'Você precisará de uma quando tiver uma conta em outra moeda.',
  explanation:
    'Todos os períodos usam estas cotações, inclusive os passados. Alterar uma cotação nunca muda um lançamento ou saldo.',
  from: 'De',
  to: 'Para',
  oneUnit: '1 {{currency}} equivale a',
  swap: 'Inverter',
  chooseCurrency: 'Escolha uma moeda.',
  deleted: 'Cotação excluída',
};
