export const dashboard = {
  thisMonth: 'Este mês',
  firstAccount: 'Adicione sua primeira conta',
  firstAccountMessage: 'Comece pela conta bancária ou pelo dinheiro no bolso.',
  recent: 'Últimos lançamentos',
  noEntries: 'Nenhum lançamento neste mês',
  actions: {
    income: 'Nova receita',
    expense: 'Nova despesa',
    transfer: 'Nova transferência',
    budget: 'Abrir orçamentos',
  },
};
