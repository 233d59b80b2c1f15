export const budgets = {
  title: 'Budgets',
  spentOf: '{{spent}} von {{limit}}',
  left: '{{amount}} übrig',
  over: '{{amount}} zu viel',
  limitFor: 'Limit für {{month}}',
  remove: 'Limit entfernen',
  removed: 'Limit entfernt',
  overall: 'Alle Limits',
  withoutLimit: 'Ohne Limit',
  spent: '{{amount}} ausgegeben',

  emptyMessage: 'Gib einer Kategorie ein Limit und sieh, wie viel übrig ist.',
  setUp: 'Budgets festlegen',
  copy: 'Vormonat übernehmen',
  copied_one: '{{count, number}} Limit übernommen',
  copied_other: '{{count, number}} Limits übernommen',
  conflictTitle: 'Deine Limits ersetzen?',
  conflictMessage:
    'Diese haben in diesem Monat schon ein anderes Limit: {{names}}.',
  keep: 'Behalten, Rest übernehmen',
  replace: 'Ersetzen',
};
