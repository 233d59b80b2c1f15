export const restore = {
  title: 'Restore',
  subtitle: 'Replace your data with a backup. You see its contents first.',
  chooseFile: 'Choose a backup file',
  fromBackup: 'Restore from a backup',
  passphrase: 'Passphrase',
  done: 'Your data is restored.',
  refused: 'Couldn’t restore',
  untouched: 'Nothing was changed.',
  unreadableFile:
    'The file could not be opened. Save it on this device and choose it again.',
  writeFailed:
    'Couldn’t restore. Your device may be out of space. Nothing was changed.',
  tasks: {
    checking: 'Checking the backup…',
    unlocking: 'Decrypting the backup…',
    restoring: 'Restoring…',
  },
  unlock: {
    title: 'This backup is encrypted',
    hint: 'The one you chose when you made it.',
    open: 'Open backup',
  },
  preview: {
    file: { title: 'Restore this backup?', made: 'Backup from {{moment}}' },
    safetyCopy: {
      title: 'Undo the last restore?',
      made: 'Your data as it was on {{moment}}',
    },
    contents: 'Contents',
    now: 'Now',
    after: 'Backup',
    replaces:
      'This replaces all your data and settings. A safety copy is kept, so you can undo it. Your PIN stays as it is.',
    missingMonths:
      'This backup lacks the entries of {{months}}, which could not be read when it was made.',
    missingPhotos_one:
      'The photo of one receipt is missing. Its entry is restored without it.',
    missingPhotos_other:
      'The photos of {{count, number}} receipts are missing. Their entries are restored without them.',
    restore: 'Restore',
    replace: 'Replace my data',
  },
  counts: {
    accounts: 'Accounts',
    transactions: 'Transactions',
    transfers: 'Transfers',
    categories: 'Categories',
    budgets: 'Budgets',
    recurringRules: 'Recurring',
    exchangeRates: 'Exchange rates',
    photos: 'Receipt photos',
  },
  undo: {
    button: 'Undo last restore',
    unreadable: 'The safety copy could not be read.',
  },
  fileProblems: {
    empty: 'This file is empty.',
    csv: 'This looks like a CSV file, which holds entries only. Choose a JSON backup.',
    cutOff:
      'This file is cut off. Copy or download it again, or choose another backup.',
    brokenJson:
      'This file is damaged: it is not valid JSON. Choose another backup.',
    notABackup:
      'This is not a Budget Planner backup. Choose a JSON file that this app made.',
    newerVersion:
      'This backup is from a newer version of the app (schemaVersion). Update the app first.',
    tooLarge: 'This file is too large. A backup has at most {{megabytes}} MB.',
    notText:
      'This file is not UTF-8 text: it is another kind of file, or damaged. If you edited the backup, save it as UTF-8.',
    wrongPassphrase:
      'Wrong passphrase. Check capitals and spaces, and try again.',
    damagedEncryption: 'This encrypted backup is damaged. Choose another one.',
    unknownEncryption:
      'This backup’s encryption settings are damaged, or need a newer version of the app.',
    tooManyEntries:
      'This backup has more than the {{entries, number}} entries that the app can hold.',
    sumsTooLarge: 'This backup’s amounts are too large to add up exactly.',
  },
  place: { record: '{{numbered}}, “{{label}}”', field: '{{word}} ({{key}})' },
  records: {
    accounts: 'Account {{position, number}}',
    categories: 'Category {{position, number}}',
    transactions: 'Transaction {{position, number}}',
    transfers: 'Transfer {{position, number}}',
    budgets: 'Budget {{position, number}}',
    recurringRules: 'Recurring item {{position, number}}',
    exchangeRates: 'Exchange rate {{position, number}}',
  },
  fields: {
    id: 'ID',
    name: 'Name',
    type: 'Type',
    currency: 'Currency',
    amount: 'Amount',
    received: 'Amount received',
    account: 'Account',
    destination: 'Receiving account',
    category: 'Category',
    date: 'Date',
    month: 'Month',
    note: 'Note',
    transfer: 'Transfer',
    rate: 'Rate',
    version: 'Format version',
    list: 'List',
    setting: 'Setting',
    other: 'Field',
  },
  fieldProblems: {
    required: 'missing, or of the wrong type.',
    tooLong: 'too long.',
    notWhole:
      'must be a whole number of the currency’s smallest unit, such as 4550 for 45.50.',
    notPositive: 'must be above zero.',
    negative: 'cannot be negative.',
    tooLarge: 'too large.',
    badDate: 'not a real date between 1900 and 2199 in ISO 8601 form.',
    unknownCurrency: 'not a known currency code.',
    badRate: 'must be a number above zero, such as 1.0875.',
    invalid: 'missing or not valid.',
    missingReference: 'refers to a record that is not in the file.',
    wrongKind:
      'of the wrong kind: income and expenses each have their own categories.',
    sameAccount: 'the same as the sending account.',
    unequalAmounts:
      'must equal the amount sent, as both accounts have one currency.',
    feeMismatch:
      'a fee must be an expense on its transfer’s date and sending account.',
    repeated: 'repeats another record in the file.',
    endsBeforeStart: 'the end is before the start.',
    sameCurrency: 'the same as its base currency.',
  },
  backup: {
    last: 'Last backup',
    never: 'None yet',
    withPhotos: 'Include receipt photos',
    photos_one: '{{count, number}} photo',
    photos_other: '{{count, number}} photos',
    encrypt: 'Protect with a passphrase',
    repeat: 'Repeat the passphrase',
    tooShort: 'Use at least {{length}} characters. Several words are best.',
    differs: 'The two passphrases differ.',
    readable:
      'Without a passphrase the file is readable by anyone who gets it. Your PIN is never in it.',
    noRecovery:
      'Keep the passphrase safe. Without it nobody can open this backup, not even you.',
    missingMonths:
      'The backup will lack the entries of {{months}}, which cannot be read. Keep your earlier backups.',
    tooLarge:
      'This backup would be larger than the {{megabytes}} MB that can be restored. One without a passphrase is a quarter smaller; a CSV has no limit.',
    photosTooLarge: {
      title: 'The photos do not fit',
      message:
        'With them, the backup would be larger than the {{megabytes}} MB that can be restored. They stay on this device.',
      confirm: 'Back up without photos',
    },
    lostPhotos_one: 'One photo cannot be read',
    lostPhotos_other: '{{count, number}} photos cannot be read',
    restIsWhole: 'The backup holds everything else.',
  },
  reminder: {
    title: 'Time for a backup',
    message: 'Entries over {{days}} days old are not backed up.',
  },
  damaged: {
    unreadable: {
      title: 'Your data could not be opened',
      message:
        'Nothing was deleted. Try again, or restart the device. If that does not help, restore a backup.',
    },
    newer: {
      title: 'Your data needs a newer app',
      message:
        'It was saved by a later version and has not been touched. Update the app to open it.',
    },
    stillFails: 'It still cannot be opened.',
    keeps:
      'The files that could not be opened are moved aside and kept. Your PIN stays as it is.',
    writeFailed: 'Couldn’t restore. Your device may be out of space.',
  },
  reset: {
    button: 'Reset app',
    title: 'Erase everything?',
    message:
      'All accounts, entries, photos and settings, and your PIN, are erased from this device for good. Backups that you saved elsewhere stay.',
    typeWord: 'Type {{word}} to confirm',
    confirm: 'Erase everything',
    failed: 'Not everything could be erased. Try again.',
  },
};
