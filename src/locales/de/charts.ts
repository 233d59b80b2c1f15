export const charts = {
  figure: '{{label}}: {{value}}',
  notDrawn: 'Das Diagramm konnte nicht gezeichnet werden. Lade die Seite neu.',
  less: 'Weniger',
  more: 'Mehr',
  thousands: '\u00a0Tsd.',
  millions: '\u00a0Mio.',
  billions: '\u00a0Mrd.',
};
