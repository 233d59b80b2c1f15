export const lock = {
  pad: {
    erase: '1桁削除',
    submit: 'PINを確定',
    entered_other: '{{count}}桁入力済み',
  },
  unlock: {
    title: 'PINを入力',
    forgot: 'PINをお忘れの場合',
    wrong: 'PINが違います。',
    triesLeft_other:
      'PINが違います。あと{{count}}回間違えると一時的に入力できなくなります。',
    failed: 'PINを確認できませんでした。もう一度お試しください。',
  },
  wait: {
    seconds: '試行回数が多すぎます。{{seconds}}秒お待ちください。',
    minutes: '試行回数が多すぎます。あと{{time}}お待ちください。',
  },
  newPin: {
    title: 'PINを設定',
    titleToReplace: '新しいPINを設定',
    hint: '4〜6桁の数字を入力してください。',
    repeat: 'PINを再入力',
    repeatHint: '同じ数字をもう一度入力してください。',
    mismatch: 'PINが一致しません。最初からやり直してください。',
    skip: 'あとで設定',
    alreadySet: 'PINは設定済みです',
    alreadySetHint: 'PINの変更や復旧コードの再発行は「設定」から行えます。',
  },
  saveFailed:
    '保存できませんでした。空き容量を確認して、もう一度お試しください。',
  code: {
    title: '復旧コード',
    message:
      '書き留めて、この端末とは別に保管してください。PINを忘れたときにアプリを開けます。',
    warning:
      '表示は今回限りです。PINもこのコードもない場合は、アプリを初期化するしかありません。',
    replaces: '以前のコードは使えなくなりました。',
    leaveTitle: 'コードを書き留めましたか？',
    leaveMessage: '再表示はできません。',
    done: '書き留めました',
  },
  recovery: {
    title: '復旧',
    message:
      '書き留めたコードを入力し、新しいPINを設定してください。データはそのまま残ります。',
    label: '復旧コード',
    hint: '12文字です。大文字・小文字や空白は区別しません。',
    incomplete: 'コードは12文字です。',
    wrong: 'コードが違います。確認してもう一度お試しください。',
    secretGone:
      'PINの確認に使う鍵が端末から失われました。データは残っています。復旧コードをお使いください。',
    noCode: 'コードがない場合',
    noCodeMessage:
      'アプリを開くには、すべて消去する必要があります。消去後にバックアップから復元できます。',
  },
  unreadable: {
    title: 'ロック情報を読み込めません',
    message:
      'PINを確認できないため、ロックを解除できません。再試行するか、端末を再起動してください。解決しない場合は、アプリを初期化してバックアップから復元してください。',
  },
  biometrics: {
    use: '生体認証を使う',
    prompt: 'Budget Plannerのロックを解除',
    usePin: 'PINを使う',
    changed: '指紋または顔の登録が変更されました。PINを入力してください。',
    title: '生体認証で解除',
    hint: '指紋または顔',
    unavailable: 'この端末では未設定です',
    notChanged: '生体認証の設定を変更できませんでした。',
  },
  settings: {
    title: 'アプリのロック',
    set: 'PINを設定',
    setHint: '他の人がアプリを開けないようにします',
    change: 'PINを変更',
    recovery: '復旧コードを再発行',
    disable: 'PINをオフにする',
    present: '現在のPINを入力',
    changeHint: '続けて新しいPINを設定します。',
    recoveryHint: '以前のコードは使えなくなります。',
    disableHint: 'PINなしでアプリが開くようになります。',
    changed: 'PINを変更しました。復旧コードは変わりません。',
    disabled: 'PINをオフにしました',
    delay: 'ロックまでの時間',
    atOnce: 'すぐに',
    minutes_other: '{{count}}分',
  },
  offer: {
    title: 'PINでロックしますか？',
    message:
      'バックアップにPINは含まれないため、この端末を使えば誰でもアプリを開けます。',
    decline: 'あとで',
  },
};
