export const charts = {
  figure: '{{label}}: {{value}}',
  notDrawn: 'The chart could not be drawn. Reload the page to try again.',
  less: 'Less',
  more: 'More',
  // These follow a number on an axis, as in 1.2k.
  shortUnits: 'k|M|B',
  asList: 'Show as list',
};
