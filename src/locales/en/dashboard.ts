export const dashboard = {
  thisMonth: 'This month',
  firstAccount: 'Add your first account',
  firstAccountMessage:
    'Start with your bank account or the cash in your pocket.',
  recent: 'Latest entries',
  noEntries: 'No entries in this month',
  actions: {
    income: 'Add income',
    expense: 'Add expense',
    transfer: 'Add transfer',
    budget: 'Open budgets',
  },
};
