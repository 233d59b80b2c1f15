export const reports = {
  title: 'Rapports',
  views: {
    label: 'Rapport',
    spending: 'Dépenses',
    trends: 'Tendances',
    transfers: 'Virements',
  },
  export: 'Exporter cette période',
  empty: {
    title: 'Aucune tendance',
    message: 'Ajoutez un compte et quelques opérations pour les voir ici.',
    action: 'Ajouter un compte',
  },
  notBegun: 'Cette période n’a pas commencé.',
  top: {
    label: 'Catégorie principale',
    none: 'Aucune dépense sur cette période.',
  },
  change: {
    label: 'Dépenses',
    new: 'Nouveau',
    nothing: 'Rien à comparer.',
    incomplete: 'Les chiffres sont incomplets.',
    against: 'Contre {{amount}}\n{{range}}',
    sameDays: 'Contre {{amount}} les mêmes jours\n{{range}}',
  },
  overBudget: {
    label: 'Budgets dépassés',
    count: '{{over, number}} sur {{all, number}}',
    excess: '{{name}} : {{amount}} de trop',
    more: 'et {{count, number}} de plus',
    within: 'Aucun plafond dépassé.',
    noLimits: 'Aucun plafond défini.',
    custom: 'Les plafonds portent sur des mois entiers.',
  },
  daily: {
    label: 'Moyenne par jour',
    days_one: 'Dépenses sur {{count, number}} jour',
    days_many: 'Dépenses sur {{count, number}} jours',
    days_other: 'Dépenses sur {{count, number}} jours',
  },
  categories: {
    title: 'Dépenses par catégorie',
  },
  cashFlow: {
    title: 'Revenus et dépenses',
    month: 'Par mois',
    year: 'Par année',
    withEarlier: 'Avec les mois précédents',
    none: 'Ni revenus ni dépenses sur cette période.',
  },
  netWorth: {
    on: 'Au {{day}}',
    change: '{{amount}} sur cette période',
    unchanged: 'Stable sur cette période',
  },
  monthTrend: {
    title: 'Au fil du mois',
    subtitle: 'Revenus et dépenses cumulés jour après jour',
  },
};
