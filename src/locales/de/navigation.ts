export const navigation = {
  Dashboard: 'Übersicht',
  Transactions: 'Buchungen',
  Reports: 'Berichte',
  Settings: 'Einstellungen',
  add: 'Buchung hinzufügen',
};
