export const charts = {
  figure: '{{label}}: {{value}}',
  notDrawn:
    'No se pudo dibujar el gráfico. Recarga la página para reintentarlo.',
  less: 'Menos',
  more: 'Más',
  shortUnits: 'k|M|\u00a0mil\u00a0M',
  asList: 'Ver como lista',
};
