export const lock = {
  pad: {
    erase: 'Letzte Ziffer löschen',
    submit: 'PIN bestätigen',
    entered_one: '{{count}} Ziffer eingegeben',
    entered_other: '{{count}} Ziffern eingegeben',
  },
  unlock: {
    title: 'Gib deine PIN ein',
    forgot: 'PIN vergessen',
    wrong: 'Falsche PIN.',
    triesLeft_one: 'Falsche PIN. Noch {{count}} Versuch bis zur Wartezeit.',
    triesLeft_other: 'Falsche PIN. Noch {{count}} Versuche bis zur Wartezeit.',
    failed: 'Die PIN ließ sich nicht prüfen. Versuch es noch einmal.',
  },
  wait: {
    seconds: 'Zu viele Versuche. Warte {{seconds}} s.',
    minutes: 'Zu viele Versuche. Warte {{time}} min.',
  },
  newPin: {
    title: 'Wähle eine PIN',
    titleToReplace: 'Wähle eine neue PIN',
    hint: 'Verwende 4 bis 6 Ziffern.',
    repeat: 'Wiederhole die PIN',
    repeatHint: 'Gib dieselben Ziffern noch einmal ein.',
    mismatch: 'Die PINs waren verschieden. Fang neu an.',
    skip: 'Vorerst überspringen',
    alreadySet: 'Deine PIN ist eingerichtet',
    alreadySetHint:
      'In den Einstellungen kannst du sie ändern oder einen neuen Notfallcode erstellen.',
  },
  saveFailed:
    'Nicht gespeichert. Prüfe den freien Speicher und versuch es erneut.',
  code: {
    title: 'Dein Notfallcode',
    message:
      'Schreib ihn auf und bewahre ihn getrennt vom Gerät auf. Er öffnet die App, falls du deine PIN vergisst.',
    warning:
      'Du siehst ihn nur jetzt. Ohne PIN oder Code kannst du die App nur zurücksetzen.',
    replaces: 'Dein bisheriger Code gilt nicht mehr.',
    leaveTitle: 'Hast du den Code notiert?',
    leaveMessage: 'Er lässt sich nicht noch einmal anzeigen.',
    done: 'Ich habe ihn notiert',
  },
  recovery: {
    title: 'PIN vergessen',
    message:
      'Gib den Notfallcode ein, den du notiert hast. Danach wählst du eine neue PIN, deine Daten bleiben erhalten.',
    label: 'Notfallcode',
    hint: '12 Zeichen. Großschreibung und Leerzeichen sind egal.',
    incomplete: 'Gib genau 12 Zeichen ein.',
    wrong: 'Dieser Code stimmt nicht. Prüfe ihn noch einmal.',
    secretGone:
      'Dieses Gerät hat den Schlüssel verloren, der deine PIN prüft. Deine Daten sind noch da: Nutze deinen Notfallcode.',
    noCode: 'Kein Code?',
    noCodeMessage:
      'Dann bleibt nur, alles zu löschen. Danach kannst du eine Sicherung wiederherstellen.',
  },
  unreadable: {
    title: 'Die Sperre ist nicht lesbar',
    message:
      'Deine PIN lässt sich nicht prüfen, deshalb bleibt die App gesperrt. Versuch es erneut oder starte das Gerät neu. Hilft das nicht, setze die App zurück und stelle eine Sicherung wieder her.',
  },
  biometrics: {
    use: 'Biometrie',
    prompt: 'Budget Planner entsperren',
    usePin: 'PIN verwenden',
    changed: 'Fingerabdrücke oder Gesicht wurden geändert. Gib deine PIN ein.',
    title: 'Biometrisch entsperren',
    hint: 'Fingerabdruck oder Gesicht',
    unavailable: 'Auf diesem Gerät nicht eingerichtet',
    notChanged: 'Das biometrische Entsperren ließ sich nicht ändern.',
  },
  settings: {
    title: 'App-Sperre',
    set: 'PIN einrichten',
    setHint: 'Schützt die App vor fremden Blicken',
    change: 'PIN ändern',
    recovery: 'Neuer Notfallcode',
    disable: 'PIN ausschalten',
    present: 'Gib deine aktuelle PIN ein',
    changeHint: 'Danach wählst du eine neue.',
    recoveryHint: 'Der neue Code ersetzt den bisherigen.',
    disableHint: 'Die App öffnet sich dann ohne PIN.',
    changed: 'PIN geändert. Dein Notfallcode bleibt gleich.',
    disabled: 'PIN ausgeschaltet',
    delay: 'Nach Verlassen sperren',
    atOnce: 'Sofort',
    minutes_one: '{{count}} Minute',
    minutes_other: '{{count}} Minuten',
  },
  offer: {
    title: 'App mit einer PIN sperren?',
    message:
      'Eine Sicherung enthält keine PIN. Wer dieses Gerät hat, kann die App öffnen.',
    decline: 'Nicht jetzt',
  },
};
