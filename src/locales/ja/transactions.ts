export const transactions = {
  search: 'メモを検索',
  export: 'この期間と条件で書き出す',
  thisMonth: '今月',
  clearFilters: '絞り込みを解除',
  noAccounts: {
    title: '記録はまだありません',
    message: '記録には口座が必要です。まず口座を追加してください。',
    action: '口座一覧へ',
  },
  noEntries: {
    title: '記録はまだありません',
    message: '支出、収入、振替が日付ごとに表示されます。',
    action: '記録を追加',
  },
  notInPeriod: {
    title: 'この期間の記録はありません',
    message: '別の期間に該当する記録があります。',
    action: '全期間を表示',
  },
  noMatches: {
    title: '見つかりません',
    message:
      'どの月にも該当する記録がありません。別の言葉を試すか、絞り込みを減らしてください。',
    action: '検索と絞り込みを解除',
  },
};
