export const rates = {
  title: '為替レート',
  rate: '為替レート',
  add: 'レートを追加',
  updated: '更新：{{day}}',
  empty: 'レートはまだありません',
  emptyMessage: '別の通貨の口座を作ると必要になります。',
  explanation:
    '過去を含むすべての期間をこのレートで換算します。レートを変えても、記録や残高は変わりません。',
  from: '換算元',
  to: '換算先',
  oneUnit: '1 {{currency}}あたり',
  swap: '入れ替える',
  chooseCurrency: '通貨を選んでください。',
  deleted: 'レートを削除しました',
};
