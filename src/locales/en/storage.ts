export const storage = {
  saveFailed:
    'Couldn’t save. Your device may be out of space. Nothing was changed.',
  fellBack:
    'The last save could not be read, so the one before it was opened. Check your latest change.',
  unreadableMonths:
    'The entries of {{months}} cannot be read. Their file is kept and your balances still count them, but totals and exports lack them. Restore a backup to get them back.',
  lacksMonths: 'without {{months}}',
  otherTab: {
    title: 'Already open in another tab',
    message: 'Close the other tab and your data opens here.',
  },
  problems: {
    required: 'Fill this in.',
    tooLong: 'This text is too long.',
    notWhole:
      'The amount must be a whole number of the currency’s smallest unit.',
    notPositive: 'The amount must be above zero.',
    negative: 'The amount cannot be negative.',
    tooLarge: 'The amount is too large.',
    badDate: 'This is not a valid date between 1900 and 2199.',
    unknownCurrency: 'This currency is unknown.',
    badRate: 'The rate must be a number above zero.',
    invalid: 'This value is not valid.',
    missingReference:
      'It refers to an account, category or transfer that does not exist.',
    wrongKind:
      'The category is of the wrong kind: income and expenses each have their own.',
    sameAccount: 'Choose two different accounts.',
    unequalAmounts:
      'In one currency, the amounts sent and received must be equal.',
    feeMismatch:
      'A fee must be an expense on its transfer’s date and source account.',
    repeated: 'This exists already.',
    endsBeforeStart: 'The end cannot be before the start.',
    sameCurrency: 'Choose two different currencies.',
    tooManyEntries: 'The app holds at most 300,000 entries.',
    sumsTooLarge: 'The amounts are too large to add up exactly.',
    accountInUse:
      'This account has entries or recurring items. Archive it instead.',
    currencyFixed: 'The currency cannot change once an account is in use.',
    categoryInUse: 'This category is in use. Archive it instead.',
    monthUnreadable:
      'That month’s entries cannot be read, so it cannot be changed. Choose another date or restore a backup.',
  },
};
