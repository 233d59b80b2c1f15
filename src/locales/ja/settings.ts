export const settings = {
  places: {
    Accounts: '口座',
    Budgets: '予算',
    Categories: 'カテゴリ',
    Recurring: '定期取引',
    Export: '書き出しとバックアップ',
  },
  preferences: '基本設定',
  language: '言語',
  baseCurrency: '基準通貨',
  monthStart: '月の開始日',
  monthStartHint: '給料日など',
  privacy: 'データはこの端末にのみ保存されます。アプリは通信を行いません。',
};
