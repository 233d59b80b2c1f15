export const receipts = {
  title: 'Beleg',
  scan: 'Beleg scannen',
  scanAgain: 'Neu scannen',
  frame: 'Nimm den ganzen Beleg ins Bild.',
  shutter: 'Foto aufnehmen',
  reading: 'Beleg wird gelesen …',
  filled: 'Vom Beleg übernommen: {{found}}. Prüfe es vor dem Speichern.',
  dateOnly: 'Nur das Datum wurde gefunden: {{found}}. Gib den Betrag ein.',
  offered: 'Auf dem Beleg steht {{found}}.',
  use: 'Übernehmen',
  unreadable: 'Beleg nicht lesbar, bitte von Hand eingeben',
  denied:
    'Die Kamera ist nicht erlaubt. Erlaube sie in den Systemeinstellungen oder gib die Daten von Hand ein.',
  openSettings: 'Einstellungen öffnen',
  failed:
    'Kein Foto erhalten: Die Kamera ist nicht verfügbar oder die Datei ist kein Bild. Versuche es erneut oder gib die Daten von Hand ein.',
  photo: 'Foto des Belegs',
  view: 'Zum Ansehen tippen',
  remove: 'Foto entfernen',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  gone: 'Das Foto fehlt auf diesem Gerät.',
  notOnTransfers:
    'Eine Umbuchung hat keinen Beleg. Das Foto wird nicht gespeichert.',
};
