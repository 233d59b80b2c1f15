export const settings = {
  places: {
    Accounts: 'Comptes',
    Budgets: 'Budgets',
    Categories: 'Catégories',
    Recurring: 'Récurrences',
    Export: 'Export et sauvegarde',
  },
  preferences: 'Préférences',
  language: 'Langue',
  baseCurrency: 'Devise de base',
  monthStart: 'Premier jour du mois',
  monthStartHint: 'Votre jour de paie, par exemple',
  privacy:
    'Vos données restent sur cet appareil. L’appli ne se connecte jamais à Internet.',
};
