export const reports = {
  title: 'Reports',
  views: {
    label: 'Report',
    spending: 'Spending',
    trends: 'Trends',
    transfers: 'Transfers',
  },
  export: 'Export this period',
  empty: {
    title: 'No trends yet',
    message: 'Add an account and a few entries, and they appear here.',
    action: 'Add an account',
  },
  notBegun: 'This period has not begun.',
  top: {
    label: 'Top category',
    none: 'No spending in this period.',
  },
  change: {
    label: 'Spending',
    new: 'New',
    nothing: 'Nothing to compare.',
    incomplete: 'The figures are incomplete.',
    against: 'Against {{amount}}\n{{range}}',
    sameDays: 'Against {{amount}} on the same days\n{{range}}',
  },
  overBudget: {
    label: 'Over budget',
    count: '{{over, number}} of {{all, number}}',
    excess: '{{name}}: {{amount}} over',
    more: 'and {{count, number}} more',
    within: 'No limit is exceeded.',
    noLimits: 'No limits are set.',
    custom: 'Limits apply to whole months.',
  },
  daily: {
    label: 'Daily average',
    days_one: 'Spent over {{count, number}} day',
    days_other: 'Spent over {{count, number}} days',
  },
  categories: {
    title: 'Spending by category',
  },
  cashFlow: {
    title: 'Income and expense',
    month: 'By month',
    year: 'By year',
    withEarlier: 'Beside the months before',
    none: 'No income or expenses in this time.',
  },
  netWorth: {
    on: 'On {{day}}',
    change: '{{amount}} in this period',
    unchanged: 'No change in this period',
  },
  monthTrend: {
    title: 'Through the month',
    subtitle: 'Income and expense, added up day by day',
  },
};
