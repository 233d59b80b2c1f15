export const accounts = {
  title: 'Konten',
  add: 'Konto hinzufügen',
  assets: 'Guthaben',
  debts: 'Schulden',
  empty: {
    title: 'Lege dein erstes Konto an',
    message:
      'Bargeld, Girokonto, Karte oder Kredit: Jede Buchung gehört zu einem Konto.',
  },
  gone: {
    title: 'Dieses Konto gibt es nicht mehr',
    action: 'Konten anzeigen',
  },
  balance: 'Kontostand',
  balanceAfter: 'Kontostand {{amount}}',
  pay: 'Abzahlen',
  repaid: '{{repaid}} von {{total}} getilgt',
  addEntry: 'Buchen',
  export: 'Export',
  more: 'Mehr',
  noEntries: {
    title: 'Noch keine Buchungen',
    message: 'Hier steht jede Buchung mit dem Kontostand danach.',
  },
  archiveHint: 'Zählt weiter zum Vermögen. Daueraufträge pausieren.',
  unarchiveHint: 'Wird wieder für neue Buchungen angeboten.',
  archivedNotice:
    'Dieses Konto ist archiviert und nimmt keine neuen Buchungen an.',
  deleteHint: 'Nichts verweist auf dieses Konto.',
  deleteBlocked: 'Löschen nicht möglich',
  deleteReason:
    'Buchungen oder wiederkehrende Einträge verweisen auf dieses Konto. Beim Archivieren bleiben sie erhalten.',
  wasArchived: 'Konto archiviert',
  wasUnarchived: 'Konto reaktiviert',
  wasDeleted: 'Konto gelöscht',
};
