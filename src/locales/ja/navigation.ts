export const navigation = {
  Dashboard: 'ホーム',
  Transactions: '入出金',
  Reports: 'レポート',
  Settings: '設定',
  add: '記録を追加',
};
