export const transactions = {
  search: 'Rechercher dans les notes',
  export: 'Exporter cette période avec ces filtres',
  thisMonth: 'Ce mois-ci',
  clearFilters: 'Effacer les filtres',
  noAccounts: {
    title: 'Aucune opération',
    message:
      'Chaque opération est liée à un compte : commencez par en créer un.',
    action: 'Voir les comptes',
  },
  noEntries: {
    title: 'Aucune opération',
    message: 'Vos dépenses, revenus et virements s’afficheront ici par jour.',
    action: 'Ajouter une opération',
  },
  notInPeriod: {
    title: 'Rien sur cette période',
    message: 'Des opérations correspondent à d’autres dates.',
    action: 'Voir toutes les dates',
  },
  noMatches: {
    title: 'Aucun résultat',
    message:
      'Aucune opération ne correspond, quel que soit le mois. Essayez un autre mot ou moins de filtres.',
    action: 'Effacer recherche et filtres',
  },
};
