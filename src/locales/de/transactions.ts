export const transactions = {
  search: 'Notizen durchsuchen',
  export: 'Diesen Zeitraum mit diesen Filtern exportieren',
  thisMonth: 'Dieser Monat',
  clearFilters: 'Filter zurücksetzen',
  noAccounts: {
    title: 'Noch keine Buchungen',
    message: 'Jede Buchung gehört zu einem Konto. Lege zuerst eines an.',
    action: 'Zu den Konten',
  },
  noEntries: {
    title: 'Noch keine Buchungen',
    message:
      'Hier stehen deine Ausgaben, Einnahmen und Umbuchungen nach Tagen.',
    action: 'Buchung hinzufügen',
  },
  notInPeriod: {
    title: 'Nichts in diesem Zeitraum',
    message: 'In anderen Zeiträumen gibt es passende Buchungen.',
    action: 'Alle Zeiträume anzeigen',
  },
  noMatches: {
    title: 'Keine Treffer',
    message:
      'In keinem Monat passt eine Buchung. Versuche ein anderes Wort oder weniger Filter.',
    action: 'Suche und Filter zurücksetzen',
  },
};
