export const navigation = {
  Dashboard: 'Accueil',
  Transactions: 'Opérations',
  Reports: 'Rapports',
  Settings: 'Réglages',
  add: 'Ajouter une opération',
};
