export const restore = {
  title: 'Wiederherstellen',
  subtitle:
    'Ersetze deine Daten durch eine Sicherung. Du siehst vorher, was sie enthält.',
  chooseFile: 'Sicherung auswählen',
  fromBackup: 'Sicherung wiederherstellen',
  passphrase: 'Passphrase',
  done: 'Deine Daten sind wiederhergestellt.',
  refused: 'Wiederherstellen nicht möglich',
  untouched: 'Es wurde nichts geändert.',
  unreadableFile:
    'Die Datei ließ sich nicht öffnen. Speichere sie auf diesem Gerät und wähle sie erneut.',
  writeFailed:
    'Wiederherstellen fehlgeschlagen. Vielleicht ist der Speicher voll. Es wurde nichts geändert.',
  tasks: {
    checking: 'Sicherung wird geprüft …',
    unlocking: 'Sicherung wird entschlüsselt …',
    restoring: 'Wird wiederhergestellt …',
  },
  unlock: {
    title: 'Verschlüsselte Sicherung',
    hint: 'Die du beim Sichern gewählt hast.',
    open: 'Sicherung öffnen',
  },
  preview: {
    file: {
      title: 'Sicherung wiederherstellen?',
      made: 'Sicherung vom {{moment}}',
    },
    safetyCopy: {
      title: 'Zum vorigen Stand zurück?',
      made: 'Deine Daten vom {{moment}}',
    },
    contents: 'Inhalt',
    now: 'Jetzt',
    after: 'Sicherung',
    replaces:
      'Alle deine Daten und Einstellungen werden ersetzt. Eine Kopie bleibt erhalten, du kannst es also rückgängig machen. Deine PIN bleibt, wie sie ist.',
    missingMonths:
      'In dieser Sicherung fehlen die Buchungen von {{months}}. Sie waren beim Sichern nicht lesbar.',
    missingPhotos_one:
      'Ein Belegfoto fehlt. Seine Buchung wird ohne Foto wiederhergestellt.',
    missingPhotos_other:
      '{{count, number}} Belegfotos fehlen. Ihre Buchungen werden ohne Foto wiederhergestellt.',
    restore: 'Wiederherstellen',
    replace: 'Meine Daten ersetzen',
  },
  counts: {
    accounts: 'Konten',
    transactions: 'Buchungen',
    transfers: 'Umbuchungen',
    categories: 'Kategorien',
    budgets: 'Budgets',
    recurringRules: 'Daueraufträge',
    exchangeRates: 'Wechselkurse',
    photos: 'Belegfotos',
  },
  undo: {
    button: 'Zurück zum vorigen Stand',
    unreadable: 'Die Kopie des vorigen Stands ist nicht lesbar.',
  },
  fileProblems: {
    empty: 'Diese Datei ist leer.',
    csv: 'Das sieht nach einer CSV-Datei aus, die nur Buchungen enthält. Wähle eine JSON-Sicherung.',
    cutOff:
      'Diese Datei ist abgeschnitten. Kopiere oder lade sie erneut, oder wähle eine andere Sicherung.',
    brokenJson:
      'Diese Datei ist beschädigt: Sie ist kein gültiges JSON. Wähle eine andere Sicherung.',
    notABackup:
      'Das ist keine Sicherung von Budget Planner. Wähle eine JSON-Datei aus dieser App.',
    newerVersion:
      'Diese Sicherung stammt aus einer neueren App-Version (schemaVersion). Aktualisiere zuerst die App.',
    tooLarge:
      'Diese Datei ist zu groß. Eine Sicherung hat höchstens {{megabytes}} MB.',
    notText:
      'Diese Datei ist kein UTF-8-Text: Sie hat ein anderes Format oder ist beschädigt. Falls du die Sicherung bearbeitet hast, speichere sie als UTF-8.',
    wrongPassphrase:
      'Falsche Passphrase. Achte auf Großbuchstaben und Leerzeichen und versuche es erneut.',
    damagedEncryption:
      'Diese verschlüsselte Sicherung ist beschädigt. Wähle eine andere.',
    unknownEncryption:
      'Die Angaben zur Verschlüsselung sind beschädigt oder brauchen eine neuere App-Version.',
    tooManyEntries:
      'Diese Sicherung hat mehr als die {{entries, number}} Buchungen, die die App fasst.',
    sumsTooLarge:
      'Die Beträge dieser Sicherung sind zu groß, um sie exakt zu addieren.',
  },
  place: { record: '{{numbered}}, „{{label}}“', field: '{{word}} ({{key}})' },
  records: {
    accounts: 'Konto {{position, number}}',
    categories: 'Kategorie {{position, number}}',
    transactions: 'Buchung {{position, number}}',
    transfers: 'Umbuchung {{position, number}}',
    budgets: 'Budget {{position, number}}',
    recurringRules: 'Dauerauftrag {{position, number}}',
    exchangeRates: 'Wechselkurs {{position, number}}',
  },
  fields: {
    id: 'Kennung',
    name: 'Name',
    type: 'Art',
    currency: 'Währung',
    amount: 'Betrag',
    received: 'Erhaltener Betrag',
    account: 'Konto',
    destination: 'Zielkonto',
    category: 'Kategorie',
    date: 'Datum',
    month: 'Monat',
    note: 'Notiz',
    transfer: 'Umbuchung',
    rate: 'Kurs',
    version: 'Formatversion',
    list: 'Liste',
    setting: 'Einstellung',
    other: 'Feld',
  },
  fieldProblems: {
    required: 'fehlt oder hat den falschen Typ.',
    tooLong: 'zu lang.',
    notWhole:
      'muss eine ganze Zahl in der kleinsten Einheit der Währung sein, etwa 4550 für 45,50.',
    notPositive: 'muss größer als null sein.',
    negative: 'darf nicht negativ sein.',
    tooLarge: 'zu groß.',
    badDate: 'kein gültiges Datum nach ISO 8601 zwischen 1900 und 2199.',
    unknownCurrency: 'kein bekannter Währungscode.',
    badRate: 'muss eine Zahl über null sein, etwa 1.0875.',
    invalid: 'fehlt oder ist ungültig.',
    missingReference:
      'verweist auf einen Eintrag, der nicht in der Datei steht.',
    wrongKind: 'falsche Art: Einnahmen und Ausgaben haben eigene Kategorien.',
    sameAccount: 'ist dasselbe wie das Quellkonto.',
    unequalAmounts:
      'muss dem gesendeten Betrag entsprechen, da beide Konten dieselbe Währung haben.',
    feeMismatch:
      'eine Gebühr muss eine Ausgabe mit Datum und Quellkonto ihrer Umbuchung sein.',
    repeated: 'kommt in der Datei doppelt vor.',
    endsBeforeStart: 'das Ende liegt vor dem Beginn.',
    sameCurrency: 'ist dieselbe wie die Basiswährung.',
  },
  backup: {
    last: 'Letzte Sicherung',
    never: 'Noch keine',
    withPhotos: 'Belegfotos mitsichern',
    photos_one: '{{count, number}} Foto',
    photos_other: '{{count, number}} Fotos',
    encrypt: 'Mit Passphrase schützen',
    repeat: 'Passphrase wiederholen',
    tooShort: 'Mindestens {{length}} Zeichen, am besten mehrere Wörter.',
    differs: 'Die beiden Passphrasen sind verschieden.',
    readable:
      'Ohne Passphrase kann die Datei lesen, wer sie bekommt. Deine PIN steht nie darin.',
    noRecovery:
      'Bewahre die Passphrase gut auf. Ohne sie kann niemand diese Sicherung öffnen, auch du nicht.',
    missingMonths:
      'In der Sicherung fehlen die nicht lesbaren Buchungen von {{months}}. Behalte deine früheren Sicherungen.',
    tooLarge:
      'Diese Sicherung wäre größer als die {{megabytes}} MB, die sich wiederherstellen lassen. Ohne Passphrase ist sie ein Viertel kleiner; für CSV gilt keine Grenze.',
    photosTooLarge: {
      title: 'Die Fotos passen nicht hinein',
      message:
        'Mit ihnen wäre die Sicherung größer als die {{megabytes}} MB, die sich wiederherstellen lassen. Sie bleiben auf diesem Gerät.',
      confirm: 'Ohne Fotos sichern',
    },
    lostPhotos_one: 'Ein Foto ist nicht lesbar',
    lostPhotos_other: '{{count, number}} Fotos sind nicht lesbar',
    restIsWhole: 'Die Sicherung enthält alles andere.',
  },
  reminder: {
    title: 'Zeit für eine Sicherung',
    message: 'Manche Buchungen sind seit {{days}} Tagen ungesichert.',
  },
  damaged: {
    unreadable: {
      title: 'Deine Daten lassen sich nicht öffnen',
      message:
        'Es wurde nichts gelöscht. Versuche es erneut oder starte das Gerät neu. Hilft das nicht, stelle eine Sicherung wieder her.',
    },
    newer: {
      title: 'Deine Daten brauchen eine neuere App',
      message:
        'Sie wurden von einer späteren Version gespeichert und sind unverändert. Aktualisiere die App, um sie zu öffnen.',
    },
    stillFails: 'Sie lassen sich weiterhin nicht öffnen.',
    keeps:
      'Die unlesbaren Dateien werden beiseitegelegt und bleiben erhalten. Deine PIN bleibt, wie sie ist.',
    writeFailed:
      'Wiederherstellen fehlgeschlagen. Vielleicht ist der Speicher voll.',
  },
  reset: {
    button: 'App zurücksetzen',
    title: 'Alles löschen?',
    message:
      'Alle Konten, Buchungen, Fotos und Einstellungen sowie deine PIN werden endgültig von diesem Gerät gelöscht. Anderswo gespeicherte Sicherungen bleiben.',
    typeWord: 'Gib zur Bestätigung {{word}} ein',
    confirm: 'Alles löschen',
    failed: 'Es ließ sich nicht alles löschen. Versuche es erneut.',
  },
};
