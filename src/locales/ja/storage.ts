export const storage = {
  saveFailed:
    '保存できませんでした。空き容量が不足している可能性があります。データは変更されていません。',
  fellBack:
    '最新の保存データを読み込めなかったため、1つ前のデータを開きました。直近の変更をご確認ください。',
  unreadableMonths:
    '{{months}}の記録を読み込めません。ファイルは残っており残高にも反映されていますが、合計と書き出しには含まれません。元に戻すには、バックアップから復元してください。',
  lacksMonths: '{{months}}を除く',
  otherTab: {
    title: '別のタブで開いています',
    message: 'そのタブを閉じると、ここでデータが開きます。',
  },
  problems: {
    required: '入力してください。',
    tooLong: '文字数が多すぎます。',
    notWhole: '金額は通貨の最小単位の整数にしてください。',
    notPositive: '金額は0より大きくしてください。',
    negative: '金額はマイナスにできません。',
    tooLarge: '金額が大きすぎます。',
    badDate: '1900〜2199年の有効な日付ではありません。',
    unknownCurrency: '不明な通貨です。',
    badRate: 'レートは0より大きい数値にしてください。',
    invalid: '無効な値です。',
    missingReference: '存在しない口座、カテゴリ、または振替を参照しています。',
    wrongKind: 'カテゴリの種類が違います。収入と支出のカテゴリは別々です。',
    sameAccount: '異なる2つの口座を選んでください。',
    unequalAmounts: '同じ通貨では、出金額と入金額を同額にしてください。',
    feeMismatch: '手数料は、振替と同じ日付の振替元口座の支出にしてください。',
    repeated: 'すでに存在します。',
    endsBeforeStart: '終了日は開始日以降にしてください。',
    sameCurrency: '異なる2つの通貨を選んでください。',
    tooManyEntries: '保存できる記録は300,000件までです。',
    sumsTooLarge: '金額が大きすぎて、正確に合計できません。',
    accountInUse:
      'この口座には記録または定期取引があります。アーカイブしてください。',
    currencyFixed: '使用中の口座の通貨は変更できません。',
    categoryInUse: 'このカテゴリは使用中です。アーカイブしてください。',
    monthUnreadable:
      'その月の記録を読み込めないため、変更できません。別の日付を選ぶか、バックアップから復元してください。',
  },
};
