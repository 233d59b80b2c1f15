export const recurring = {
  title: 'Daueraufträge',
  add: 'Dauerauftrag hinzufügen',
  newTitle: 'Neuer Dauerauftrag',
  editTitle: 'Dauerauftrag bearbeiten',
  empty: {
    title: 'Noch keine Daueraufträge',
    message:
      'Lege Miete, Gehalt oder eine Sparrate einmal an, und sie erscheinen pünktlich.',
  },
  gone: 'Diesen Dauerauftrag gibt es nicht mehr.',
  sections: { due: 'Fällig', upcoming: 'Demnächst', idle: 'Nicht aktiv' },
  nameTooLong: 'Verwende höchstens {{max}} Zeichen.',
  frequency: 'Wiederholung',
  frequencies: {
    weekly: 'Wöchentlich',
    monthly: 'Monatlich',
    yearly: 'Jährlich',
  },
  start: 'Beginn',
  end: 'Ende (optional)',
  endsBeforeStart: 'Das Ende darf nicht vor dem Beginn liegen.',
  autoPost: 'Automatisch buchen',
  autoPostHints: {
    automatic: 'Wird zu jedem Termin ohne Nachfrage gebucht.',
    asks: 'Erscheint als fällig, zum Buchen oder Auslassen.',
    acrossCurrencies:
      'Zwischen Währungen wird immer gefragt, da sich der Kurs ändert.',
  },
  outlook: {
    none: 'Bis zum Ende bleibt kein Termin mehr.',
    next: 'Nächster Termin: {{date}}.',
    continues:
      'Nächster Termin: {{date}}. Bisherige Buchungen bleiben unverändert.',
    posts_one: 'Beim Speichern entsteht 1 Buchung zum {{date}}.',
    posts_other:
      'Beim Speichern entstehen {{count, number}} Buchungen, die erste zum {{date}}.',
    asks_one: '1 Buchung zum {{date}} wartet dann auf deine Bestätigung.',
    asks_other:
      '{{count, number}} Buchungen warten dann auf deine Bestätigung, die erste zum {{date}}.',
    postsFirst_one:
      'Beim Speichern entsteht die Buchung zum {{date}}. 1 weitere wartet dann auf deine Bestätigung.',
    postsFirst_other:
      'Beim Speichern entsteht die Buchung zum {{date}}. {{count, number}} weitere warten dann auf deine Bestätigung.',
  },
  withFee: '+ {{amount}} Gebühr',
  status: {
    next: 'Am {{date}}',
    due: 'Seit {{date}}',
    dueToday: 'Heute fällig',
    more_one: '1 weiterer Termin',
    more_other: '{{count, number}} weitere Termine',
    automatic: 'Automatisch',
    asks: 'Mit Nachfrage',
    paused: 'Pausiert',
    archived: '{{account}} ist archiviert',
    ended: 'Beendet',
    unreadable: '{{month}} ist nicht lesbar, daher ist keine Buchung möglich.',
  },
  notices: {
    paused:
      'Während der Pause wird nichts gebucht. Beim Fortsetzen geht es ab heute weiter.',
    archived:
      'Es geht weiter, sobald das Konto wieder aktiv ist oder du ein anderes wählst. Für die Zeit dazwischen wird nichts gebucht.',
  },
  confirm: 'Buchen',
  skip: 'Auslassen',
  pause: 'Pausieren',
  resume: 'Fortsetzen',
  confirmHint:
    'Wird zum {{date}} gebucht. Ein geänderter Betrag gilt nur für diesen Termin.',
  confirmed: '{{name}} zum {{date}} gebucht',
  skipped: '{{name}} zum {{date}} ausgelassen',
  saveAndPost_one: 'Mit 1 Buchung speichern',
  saveAndPost_other: 'Mit {{count, number}} Buchungen speichern',
  saved: 'Dauerauftrag gespeichert',
  paused: '{{name}} pausiert',
  resumed: '{{name}} fortgesetzt',
  deleted: '{{name}} gelöscht. Die Buchungen bleiben.',
  posted_one: '1 Buchung automatisch erfasst: {{names}}',
  posted_other: '{{count, number}} Buchungen automatisch erfasst: {{names}}',
  notPosted: 'Daueraufträge konnten nicht gebucht werden. {{reason}}',
  bills: {
    title: 'Nächste Zahlungen',
    empty: 'Es stehen keine Zahlungen an.',
    add: 'Zahlung anlegen',
    moreDue_one: '1 weitere ist fällig',
    moreDue_other: '{{count, number}} weitere sind fällig',
  },
};
