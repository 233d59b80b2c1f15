export const dashboard = {
  thisMonth: 'Ce mois-ci',
  firstAccount: 'Ajoutez votre premier compte',
  firstAccountMessage: 'Commencez par votre compte bancaire ou vos espèces.',
  recent: 'Dernières opérations',
  noEntries: 'Aucune opération pour ce mois',
  actions: {
    income: 'Ajouter un revenu',
    expense: 'Ajouter une dépense',
    transfer: 'Ajouter un virement',
    budget: 'Ouvrir les budgets',
  },
};
