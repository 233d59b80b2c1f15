export const charts = {
  figure: '{{label}}: {{value}}',
  notDrawn: 'Das Diagramm konnte nicht gezeichnet werden. Lade die Seite neu.',
  less: 'Weniger',
  more: 'Mehr',
  shortUnits: '\u00a0Tsd.|\u00a0Mio.|\u00a0Mrd.',
  asList: 'Als Liste',
};
