export const charts = {
  figure: '{{label}}: {{value}}',
  less: 'Weniger',
  more: 'Mehr',
  thousands: '\u00a0Tsd.',
  millions: '\u00a0Mio.',
  billions: '\u00a0Mrd.',
};
