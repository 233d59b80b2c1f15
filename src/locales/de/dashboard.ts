export const dashboard = {
  thisMonth: 'Dieser Monat',
  firstAccount: 'Lege dein erstes Konto an',
  firstAccountMessage: 'Beginne mit deinem Girokonto oder deinem Bargeld.',
  recent: 'Letzte Buchungen',
  noEntries: 'Keine Buchungen in diesem Monat',
  actions: {
    income: 'Einnahme hinzufügen',
    expense: 'Ausgabe hinzufügen',
    transfer: 'Umbuchung hinzufügen',
    budget: 'Budgets öffnen',
  },
};
