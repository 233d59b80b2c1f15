export const rates = {
  title: 'Wechselkurse',
  rate: 'Wechselkurs',
  add: 'Kurs hinzufügen',
  updated: 'Stand: {{day}}',
  empty: 'Noch keine Kurse',
  emptyMessage:
    'Du brauchst einen, sobald du ein Konto in einer anderen Währung hast.',
  explanation:
    'Alle Zeiträume werden zu diesen Kursen bewertet, auch vergangene. Ein neuer Kurs ändert nie eine Buchung oder einen Kontostand.',
  from: 'Von',
  to: 'Nach',
  oneUnit: '1 {{currency}} entspricht',
  swap: 'Andersherum',
  chooseCurrency: 'Wähle eine Währung.',
  deleted: 'Kurs gelöscht',
};
