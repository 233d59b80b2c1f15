export const restore = {
  title: '復元',
  subtitle: 'データをバックアップで置き換えます。事前に内容を確認できます。',
  chooseFile: 'バックアップを選択',
  fromBackup: 'バックアップから復元',
  passphrase: 'パスフレーズ',
  done: 'データを復元しました。',
  refused: '復元できませんでした',
  untouched: 'データは変更されていません。',
  unreadableFile:
    'ファイルを開けませんでした。この端末に保存してから、選び直してください。',
  writeFailed:
    '復元できませんでした。空き容量が不足している可能性があります。データは変更されていません。',
  tasks: {
    checking: 'バックアップを確認中…',
    unlocking: 'バックアップを復号中…',
    restoring: '復元中…',
  },
  unlock: {
    title: 'このバックアップは暗号化されています',
    hint: '作成時に設定したものを入力してください。',
    open: 'バックアップを開く',
  },
  preview: {
    file: {
      title: 'このバックアップを復元しますか？',
      made: '{{moment}}のバックアップ',
    },
    safetyCopy: {
      title: '前回の復元を取り消しますか？',
      made: '{{moment}}時点のデータ',
    },
    contents: '内容',
    now: '現在',
    after: '復元後',
    replaces:
      'すべてのデータと設定を置き換えます。控えを保存するので、元に戻せます。PINは変わりません。',
    missingMonths:
      '{{months}}の記録は作成時に読み込めなかったため、含まれていません。',
    missingPhotos_other:
      'レシート写真が{{count, number}}枚ありません。該当する記録は写真なしで復元します。',
    restore: '復元',
    replace: 'データを置き換える',
  },
  counts: {
    accounts: '口座',
    transactions: '入出金',
    transfers: '振替',
    categories: 'カテゴリ',
    budgets: '予算',
    recurringRules: '定期取引',
    exchangeRates: '為替レート',
    photos: 'レシート写真',
  },
  undo: {
    button: '前回の復元を取り消す',
    unreadable: '控えを読み込めませんでした。',
  },
  fileProblems: {
    empty: 'このファイルは空です。',
    csv: '記録のみを含むCSVファイルのようです。JSONバックアップを選んでください。',
    cutOff:
      'ファイルが途中で切れています。コピーやダウンロードをやり直すか、別のバックアップを選んでください。',
    brokenJson:
      'ファイルが破損しています（不正なJSON）。別のバックアップを選んでください。',
    notABackup:
      'Budget Plannerのバックアップではありません。このアプリで作成したJSONファイルを選んでください。',
    newerVersion:
      '新しいバージョンで作成されたバックアップです（schemaVersion）。先にアプリを更新してください。',
    tooLarge:
      'ファイルが大きすぎます。バックアップの上限は{{megabytes}} MBです。',
    notText:
      'UTF-8のテキストではありません。別の種類のファイルか、破損しています。編集した場合はUTF-8で保存してください。',
    wrongPassphrase:
      'パスフレーズが違います。大文字・小文字や空白をご確認ください。',
    damagedEncryption:
      '暗号化されたバックアップが破損しています。別のものを選んでください。',
    unknownEncryption:
      '暗号化の設定が破損しているか、新しいバージョンのアプリが必要です。',
    tooManyEntries:
      '記録の件数がアプリの上限（{{entries, number}}件）を超えています。',
    sumsTooLarge: 'バックアップの金額が大きすぎて、正確に合計できません。',
  },
  place: { record: '{{numbered}}「{{label}}」', field: '{{word}}（{{key}}）' },
  records: {
    accounts: '口座 {{position, number}}',
    categories: 'カテゴリ {{position, number}}',
    transactions: '入出金 {{position, number}}',
    transfers: '振替 {{position, number}}',
    budgets: '予算 {{position, number}}',
    recurringRules: '定期取引 {{position, number}}',
    exchangeRates: '為替レート {{position, number}}',
  },
  fields: {
    id: 'ID',
    name: '名前',
    type: '種類',
    currency: '通貨',
    amount: '金額',
    received: '入金額',
    account: '口座',
    destination: '振替先の口座',
    category: 'カテゴリ',
    date: '日付',
    month: '月',
    note: 'メモ',
    transfer: '振替',
    rate: 'レート',
    version: '形式のバージョン',
    list: '一覧',
    setting: '設定',
    other: '項目',
  },
  fieldProblems: {
    required: '値がないか、型が違います。',
    tooLong: '長すぎます。',
    notWhole: '通貨の最小単位の整数にしてください（例：45.50なら4550）。',
    notPositive: '0より大きい値にしてください。',
    negative: 'マイナスにはできません。',
    tooLarge: '大きすぎます。',
    badDate: '1900〜2199年の有効な日付（ISO 8601形式）ではありません。',
    unknownCurrency: '不明な通貨コードです。',
    badRate: '0より大きい数値にしてください（例：1.0875）。',
    invalid: '値がないか、無効です。',
    missingReference: 'ファイルにないデータを参照しています。',
    wrongKind: '種類が違います。収入と支出のカテゴリは別々です。',
    sameAccount: '振替元の口座と同じです。',
    unequalAmounts: '両口座の通貨が同じため、出金額と同額にしてください。',
    feeMismatch: '手数料は、振替と同じ日付の振替元口座の支出にしてください。',
    repeated: 'ファイル内の別のデータと重複しています。',
    endsBeforeStart: '終了日が開始日より前です。',
    sameCurrency: '基準通貨と同じです。',
  },
  backup: {
    last: '前回のバックアップ',
    never: '未作成',
    withPhotos: 'レシート写真を含める',
    photos_other: '写真{{count, number}}枚',
    encrypt: 'パスフレーズで保護',
    repeat: 'パスフレーズを再入力',
    tooShort:
      '{{length}}文字以上で入力してください。複数の単語がおすすめです。',
    differs: 'パスフレーズが一致しません。',
    readable:
      'パスフレーズがないと、ファイルを入手した人は誰でも読めます。PINは含まれません。',
    noRecovery:
      'パスフレーズは大切に保管してください。忘れるとご本人でも開けません。',
    missingMonths:
      '{{months}}の記録は読み込めないため、含まれません。以前のバックアップも保管してください。',
    tooLarge:
      '復元できる上限の{{megabytes}} MBを超えます。パスフレーズなしなら4分の3のサイズになります。CSVに上限はありません。',
    photosTooLarge: {
      title: '写真が収まりません',
      message:
        '写真を含めると、復元できる上限の{{megabytes}} MBを超えます。写真はこの端末に残ります。',
      confirm: '写真なしでバックアップ',
    },
    lostPhotos_other: '写真{{count, number}}枚を読み込めません',
    restIsWhole: 'それ以外はすべてバックアップに含まれます。',
  },
  reminder: {
    title: 'バックアップしましょう',
    message: '{{days}}日以上前の記録がバックアップされていません。',
  },
  damaged: {
    unreadable: {
      title: 'データを開けませんでした',
      message:
        'データは削除されていません。再試行するか、端末を再起動してください。解決しない場合は、バックアップから復元してください。',
    },
    newer: {
      title: 'アプリの更新が必要です',
      message:
        '新しいバージョンで保存されたデータで、変更は加えていません。アプリを更新して開いてください。',
    },
    stillFails: 'まだ開けません。',
    keeps: '開けなかったファイルは別の場所に保管します。PINは変わりません。',
    writeFailed:
      '復元できませんでした。空き容量が不足している可能性があります。',
  },
  reset: {
    button: 'アプリを初期化',
    title: 'すべて消去しますか？',
    message:
      'すべての口座、記録、写真、設定、PINをこの端末から完全に消去します。他の場所に保存したバックアップは残ります。',
    typeWord: '確認のため{{word}}と入力してください',
    confirm: 'すべて消去',
    failed: '一部を消去できませんでした。もう一度お試しください。',
  },
};
