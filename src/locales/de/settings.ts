export const settings = {
  places: {
    Accounts: 'Konten',
    Budgets: 'Budgets',
    Categories: 'Kategorien',
    Recurring: 'Daueraufträge',
    Export: 'Export & Sicherung',
  },
  preferences: 'Allgemein',
  language: 'Sprache',
  baseCurrency: 'Basiswährung',
  monthStart: 'Erster Tag des Monats',
  monthStartHint: 'Zum Beispiel dein Zahltag',
  privacy: 'Deine Daten bleiben auf diesem Gerät. Die App geht nie online.',
};
