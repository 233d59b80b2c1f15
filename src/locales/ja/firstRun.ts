export const firstRun = {
  welcome:
    'お金の記録は、この端末の中だけに。会員登録もクラウドも広告もありません。',
  currencyTitle: '普段お使いの通貨は？',
  currencyMessage:
    '合計と予算に使います。口座ごとに別の通貨も選べ、あとから変更できます。',
};
