export const transactions = {
  search: 'Buscar nas notas',
  export: 'Exportar este período com estes filtros',
  thisMonth: 'Este mês',
  clearFilters: 'Limpar filtros',
  noAccounts: {
    title: 'Nenhum lançamento ainda',
    message: 'Todo lançamento pertence a uma conta, então comece por uma.',
    action: 'Ir para contas',
  },
  noEntries: {
    title: 'Nenhum lançamento ainda',
    message:
      'Suas despesas, receitas e transferências aparecerão aqui por dia.',
    action: 'Adicionar lançamento',
  },
  notInPeriod: {
    title: 'Nada neste período',
    message: 'Há lançamentos correspondentes em outros períodos.',
    action: 'Ver todo o histórico',
  },
  noMatches: {
    title: 'Nada encontrado',
    message:
      'Nenhum lançamento corresponde, em mês algum. Tente outra palavra ou menos filtros.',
    action: 'Limpar busca e filtros',
  },
};
