export const reminders = {
  title: '支払いリマインダー',
  hint: '期日の朝に通知します。名前や金額は表示しません。',
  refused:
    '通知が許可されていないため、お知らせできません。端末の設定で許可してください。',
  allow: '通知を許可',
  failed: 'リマインダーを設定できませんでした。',
  notification: {
    title: '今日が期日の予定があります',
    body: 'Budget Plannerを開いてご確認ください。',
  },
};
