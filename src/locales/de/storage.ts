export const storage = {
  saveFailed:
    'Speichern fehlgeschlagen. Vielleicht ist der Speicher voll. Es wurde nichts geändert.',
  fellBack:
    'Der letzte Stand war nicht lesbar, daher wurde der vorherige geöffnet. Prüfe deine letzte Änderung.',
  unreadableMonths:
    'Die Buchungen für {{months}} sind nicht lesbar. Ihre Datei bleibt erhalten und die Kontostände enthalten sie noch, aber in Summen und Exporten fehlen sie. Stelle eine Sicherung wieder her, um sie zurückzuholen.',
  lacksMonths: 'ohne {{months}}',
  otherTab: {
    title: 'In einem anderen Tab geöffnet',
    message: 'Schließe den anderen Tab, dann öffnen sich deine Daten hier.',
  },
  problems: {
    required: 'Bitte ausfüllen.',
    tooLong: 'Dieser Text ist zu lang.',
    notWhole:
      'Der Betrag muss eine ganze Zahl in der kleinsten Einheit der Währung sein.',
    notPositive: 'Der Betrag muss größer als null sein.',
    negative: 'Der Betrag darf nicht negativ sein.',
    tooLarge: 'Der Betrag ist zu groß.',
    badDate: 'Das ist kein gültiges Datum zwischen 1900 und 2199.',
    unknownCurrency: 'Diese Währung ist unbekannt.',
    badRate: 'Der Kurs muss eine Zahl über null sein.',
    invalid: 'Dieser Wert ist ungültig.',
    missingReference:
      'Das zugehörige Konto, die Kategorie oder die Umbuchung gibt es nicht.',
    wrongKind:
      'Die Kategorie passt nicht: Einnahmen und Ausgaben haben eigene Kategorien.',
    sameAccount: 'Wähle zwei verschiedene Konten.',
    unequalAmounts:
      'In derselben Währung müssen gesendeter und erhaltener Betrag gleich sein.',
    feeMismatch:
      'Eine Gebühr muss eine Ausgabe mit Datum und Quellkonto ihrer Umbuchung sein.',
    repeated: 'Das gibt es schon.',
    endsBeforeStart: 'Das Ende darf nicht vor dem Beginn liegen.',
    sameCurrency: 'Wähle zwei verschiedene Währungen.',
    tooManyEntries: 'Die App fasst höchstens 300.000 Buchungen.',
    sumsTooLarge: 'Die Beträge sind zu groß, um sie genau zu addieren.',
    accountInUse:
      'Dieses Konto hat Buchungen oder Daueraufträge. Archiviere es stattdessen.',
    currencyFixed:
      'Die Währung eines benutzten Kontos lässt sich nicht mehr ändern.',
    categoryInUse: 'Diese Kategorie wird benutzt. Archiviere sie stattdessen.',
    monthUnreadable:
      'Die Buchungen dieses Monats sind nicht lesbar, daher lässt er sich nicht ändern. Wähle ein anderes Datum oder stelle eine Sicherung wieder her.',
  },
};
