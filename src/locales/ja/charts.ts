export const charts = {
  figure: '{{label}}：{{value}}',
  notDrawn: 'グラフを表示できませんでした。ページを再読み込みしてください。',
  less: '少',
  more: '多',
  shortUnits: '万|億|兆',
  asList: '一覧で見る',
};
