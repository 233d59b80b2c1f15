export const charts = {
  figure: '{{label}}: {{value}}',
  notDrawn:
    'No se pudo dibujar el gráfico. Recarga la página para reintentarlo.',
  less: 'Menos',
  more: 'Más',
  thousands: 'k',
  millions: 'M',
  billions: 'mil M',
};
