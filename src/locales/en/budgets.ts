export const budgets = {
  title: 'Budgets',
  spentOf: '{{spent}} of {{limit}}',
  left: '{{amount}} left',
  over: '{{amount}} over',
  limitFor: 'Limit for {{month}}',
  remove: 'Remove limit',
  removed: 'Limit removed',
  overall: 'All limits',
  withoutLimit: 'Without a limit',
  spent: '{{amount}} spent',

  emptyMessage: 'Give a category a limit to see how much is left.',
  setUp: 'Set budgets',
  copy: 'Copy last month',
  copied_one: '{{count, number}} limit copied',
  copied_other: '{{count, number}} limits copied',
  conflictTitle: 'Replace your limits?',
  conflictMessage:
    'These already have a different limit this month: {{names}}.',
  keep: 'Keep them, copy the rest',
  replace: 'Replace them',
};
