export const charts = {
  figure: '{{label}}：{{value}}',
  notDrawn: 'グラフを表示できませんでした。ページを再読み込みしてください。',
  less: '少',
  more: '多',
  thousands: 'k',
  millions: 'M',
  billions: 'B',
};
