export const reports = {
  title: 'Relatórios',
  views: {
    label: 'Relatório',
    spending: 'Gastos',
    trends: 'Tendências',
    transfers: 'Transferências',
  },
  export: 'Exportar este período',
  empty: {
    title: 'Ainda sem tendências',
    message: 'Adicione uma conta e alguns lançamentos para vê-las aqui.',
    action: 'Adicionar conta',
  },
  notBegun: 'Este período ainda não começou.',
  top: {
    label: 'Maior categoria',
    none: 'Nenhum gasto neste período.',
  },
  change: {
    label: 'Gastos',
    new: 'Novo',
    nothing: 'Nada para comparar.',
    incomplete: 'Os números estão incompletos.',
    against: 'Frente a {{amount}}\n{{range}}',
    sameDays: 'Frente a {{amount}} nos mesmos dias\n{{range}}',
  },
  overBudget: {
    label: 'Acima do limite',
    count: '{{over, number}} de {{all, number}}',
    excess: '{{name}}: {{amount}} acima',
    more: 'e mais {{count, number}}',
    within: 'Nenhum limite excedido.',
    noLimits: 'Nenhum limite definido.',
    custom: 'Os limites valem para meses inteiros.',
  },
  daily: {
    label: 'Média diária',
    days_one: 'Gasto em {{count, number}} dia',
    days_many: 'Gasto em {{count, number}} de dias',
    days_other: 'Gasto em {{count, number}} dias',
  },
  categories: {
    title: 'Gastos por categoria',
  },
  cashFlow: {
    title: 'Receitas e despesas',
    month: 'Por mês',
    year: 'Por ano',
    withEarlier: 'Ao lado dos meses anteriores',
    none: 'Sem receitas ou despesas neste período.',
  },
  netWorth: {
    on: 'Em {{day}}',
    change: '{{amount}} neste período',
    unchanged: 'Sem variação neste período',
  },
  monthTrend: {
    title: 'Ao longo do mês',
    subtitle: 'Receitas e despesas acumuladas dia a dia',
  },
};
