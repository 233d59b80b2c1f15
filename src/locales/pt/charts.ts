export const charts = {
  figure: '{{label}}: {{value}}',
  notDrawn:
    'Não foi possível exibir o gráfico. Recarregue a página para tentar de novo.',
  less: 'Menos',
  more: 'Mais',
  thousands: 'mil',
  millions: 'mi',
  billions: 'bi',
};
