export const charts = {
  figure: '{{label}} : {{value}}',
  notDrawn: 'Impossible d’afficher le graphique. Rechargez la page.',
  less: 'Moins',
  more: 'Plus',
  shortUnits: 'k|M|Md',
  asList: 'Voir en liste',
};
