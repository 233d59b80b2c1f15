export const exporting = {
  title: 'Export & Sicherung',
  format: 'Format',
  formats: {
    csv: {
      name: 'CSV',
      purpose: 'Jede Buchung als Zeile, für Tabellenprogramme.',
    },
    pdf: {
      name: 'PDF',
      purpose:
        'Ein Bericht zum Drucken oder Weitergeben. Wähle ein einzelnes Konto für einen Auszug.',
    },
    json: {
      name: 'Sicherung',
      purpose:
        'Alle deine Daten in einer JSON-Datei, die diese App wiederherstellen kann.',
    },
  },
  dialects: {
    label: 'Trennzeichen',
    comma: 'Komma',
    commaExample: 'Für Tabellen, die 1234.50 schreiben',
    semicolon: 'Semikolon',
    semicolonExample: 'Für Tabellen, die 1234,50 schreiben',
  },
  openingRows: 'Anfangssalden',
  openingRowsHint: 'Ergänzt den Stand jedes Kontos zu Beginn des Zeitraums.',
  noBalances:
    'Nicht möglich bei einer Suche oder einem Filter nach Kategorie oder Art.',
  withEntries: 'Alle Buchungen aufführen',
  withEntriesHint: 'Ohne sie ist das PDF eine kurze Übersicht.',
  tooMany:
    'Ein PDF fasst höchstens {{limit, number}} Buchungen. Nimm CSV für alle oder wähle einen kürzeren Zeitraum.',
  search: 'Suche: {{text}}',
  nothing: 'Nichts zu exportieren',
  nothingHint: 'Keine Buchung passt, daher gibt es keine Datei.',
  tryOther: 'Ändere den Zeitraum oder die Filter.',
  lacksMonths:
    'Die Buchungen aus {{months}} sind nicht lesbar und fehlen in der Datei.',
  save: 'Auf dem Gerät speichern',
  share: 'Teilen',
  working: 'Datei wird erstellt',
  saved: 'Datei gespeichert',
  failed:
    'Die Datei ließ sich nicht schreiben. Vielleicht ist der Speicher voll. Deine Daten sind unverändert.',
  pdfFailed:
    'Das PDF ließ sich nicht erstellen. Vielleicht ist der Speicher voll. Auch ein kürzerer Zeitraum kann helfen.',
  fileNames: {
    csv: 'Buchungen',
    report: 'Bericht',
    statement: 'Kontoauszug',
    allTime: 'gesamt',
  },
};
