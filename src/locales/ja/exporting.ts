export const exporting = {
  title: '書き出しとバックアップ',
  format: '形式',
  formats: {
    csv: {
      name: 'CSV',
      purpose: '表計算ソフト用に、記録を1行ずつ書き出します。',
    },
    pdf: {
      name: 'PDF',
      purpose: '印刷や共有用のレポートです。口座を1つ選ぶと明細書になります。',
    },
    json: {
      name: 'バックアップ',
      purpose: '全データを、このアプリで復元できる1つのJSONファイルにします。',
    },
  },
  dialects: {
    label: '区切り文字',
    comma: 'カンマ',
    commaExample: '1234.50と表記する表計算ソフト用',
    semicolon: 'セミコロン',
    semicolonExample: '1234,50と表記する表計算ソフト用',
  },
  openingRows: '開始残高',
  openingRowsHint: '期間開始時の各口座の残高を追加します。',
  noBalances: '検索中や、カテゴリ・種類で絞り込み中は使えません。',
  withEntries: 'すべての記録を載せる',
  withEntriesHint: 'オフにすると概要のみのPDFになります。',
  tooMany:
    'PDFに載せられる記録は{{limit, number}}件までです。CSVを使うか、期間を短くしてください。',
  search: '検索：{{text}}',
  nothing: '書き出すデータがありません',
  nothingHint: '該当する記録がないため、ファイルを作成できません。',
  tryOther: '期間を変えるか、絞り込みを減らしてください。',
  lacksMonths: '{{months}}の記録は読み込めないため、ファイルに含まれません。',
  save: '端末に保存',
  share: '共有',
  working: 'ファイルを準備中',
  saved: 'ファイルを保存しました',
  failed:
    'ファイルを書き出せませんでした。空き容量が不足している可能性があります。データは変更されていません。',
  pdfFailed:
    'PDFを作成できませんでした。空き容量が不足している可能性があります。期間を短くすると解決する場合もあります。',
  fileNames: {
    csv: '取引',
    report: 'レポート',
    statement: '明細書',
    allTime: '全期間',
  },
};
