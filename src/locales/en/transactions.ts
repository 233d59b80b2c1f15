export const transactions = {
  search: 'Search notes',
  export: 'Export this period with these filters',
  thisMonth: 'This month',
  clearFilters: 'Clear filters',
  noAccounts: {
    title: 'No entries yet',
    message: 'Every entry belongs to an account, so start with one.',
    action: 'Go to accounts',
  },
  noEntries: {
    title: 'No entries yet',
    message: 'Your expenses, income and transfers will show here by day.',
    action: 'Add an entry',
  },
  notInPeriod: {
    title: 'Nothing in this period',
    message: 'There are matching entries at other times.',
    action: 'Show all time',
  },
  noMatches: {
    title: 'Nothing matches',
    message: 'No entry of any month fits. Try another word or fewer filters.',
    action: 'Clear search and filters',
  },
};
