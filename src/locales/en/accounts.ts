export const accounts = {
  title: 'Accounts',
  add: 'Add account',
  assets: 'Assets',
  debts: 'Debts',
  empty: {
    title: 'Add your first account',
    message:
      'Cash, a bank account, a card or a loan: every entry belongs to one.',
  },
  gone: {
    title: 'This account no longer exists',
    action: 'Show accounts',
  },
  balance: 'Balance',
  balanceAfter: 'balance {{amount}}',
  pay: 'Pay',
  repaid: '{{repaid}} of {{total}} repaid',
  addEntry: 'Add entry',
  export: 'Export',
  more: 'More',
  noEntries: {
    title: 'No entries yet',
    message: 'Each entry shows here with the balance after it.',
  },
  archiveHint:
    'Keeps its history and still counts in your net worth. Its recurring items pause.',
  unarchiveHint: 'Offers it for new entries again.',
  archivedNotice: 'This account is archived and takes no new entries.',
  deleteHint: 'Nothing refers to this account.',
  deleteBlocked: 'This account can’t be deleted',
  deleteReason: 'Entries or recurring items refer to it. Archiving keeps them.',
  wasArchived: 'Account archived',
  wasUnarchived: 'Account unarchived',
  wasDeleted: 'Account deleted',
};
