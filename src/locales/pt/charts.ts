export const charts = {
  figure: '{{label}}: {{value}}',
  notDrawn:
    'Não foi possível exibir o gráfico. Recarregue a página para tentar de novo.',
  less: 'Menos',
  more: 'Mais',
  shortUnits: '\u00a0mil|\u00a0mi|\u00a0bi',
  asList: 'Ver como lista',
};
