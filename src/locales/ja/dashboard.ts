export const dashboard = {
  thisMonth: '今月',
  firstAccount: '最初の口座を追加',
  firstAccountMessage: '銀行口座やお財布の現金から始めましょう。',
  recent: '最近の記録',
  noEntries: 'この月の記録はありません',
  actions: {
    income: '収入を追加',
    expense: '支出を追加',
    transfer: '振替を追加',
    budget: '予算を開く',
  },
};
