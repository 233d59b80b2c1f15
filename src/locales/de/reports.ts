export const reports = {
  title: 'Berichte',
  views: {
    label: 'Bericht',
    spending: 'Ausgaben',
    trends: 'Verlauf',
    transfers: 'Umbuchungen',
  },
  export: 'Diesen Zeitraum exportieren',
  empty: {
    title: 'Noch kein Verlauf',
    message:
      'Lege ein Konto und ein paar Buchungen an, dann erscheint er hier.',
    action: 'Konto anlegen',
  },
  notBegun: 'Dieser Zeitraum hat noch nicht begonnen.',
  top: {
    label: 'Top-Kategorie',
    none: 'Keine Ausgaben in diesem Zeitraum.',
  },
  change: {
    label: 'Ausgaben',
    new: 'Neu',
    nothing: 'Nichts zu vergleichen.',
    incomplete: 'Die Zahlen sind unvollständig.',
    against: 'Gegenüber {{amount}}\n{{range}}',
    sameDays: 'Gegenüber {{amount}} an denselben Tagen\n{{range}}',
  },
  overBudget: {
    label: 'Über Budget',
    count: '{{over, number}} von {{all, number}}',
    excess: '{{name}}: {{amount}} drüber',
    more: 'und {{count, number}} weitere',
    within: 'Kein Limit ist überschritten.',
    noLimits: 'Keine Limits festgelegt.',
    custom: 'Limits gelten für ganze Monate.',
  },
  daily: {
    label: 'Tagesschnitt',
    days_one: 'Ausgaben an {{count, number}} Tag',
    days_other: 'Ausgaben an {{count, number}} Tagen',
  },
  categories: {
    title: 'Ausgaben nach Kategorie',
  },
  cashFlow: {
    title: 'Einnahmen und Ausgaben',
    month: 'Nach Monat',
    year: 'Nach Jahr',
    withEarlier: 'Neben den Monaten davor',
    none: 'Keine Einnahmen oder Ausgaben in dieser Zeit.',
  },
  netWorth: {
    on: 'Am {{day}}',
    change: '{{amount}} in diesem Zeitraum',
    unchanged: 'Unverändert in diesem Zeitraum',
  },
  monthTrend: {
    title: 'Monatsverlauf',
    subtitle: 'Einnahmen und Ausgaben, Tag für Tag summiert',
  },
};
