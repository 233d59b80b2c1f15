export const charts = {
  figure: '{{label}} : {{value}}',
  notDrawn: 'Impossible d’afficher le graphique. Rechargez la page.',
  less: 'Moins',
  more: 'Plus',
  thousands: 'k',
  millions: 'M',
  billions: 'Md',
};
