export const reminders = {
  title: 'Zahlungserinnerungen',
  hint: 'Morgens, wenn etwas fällig ist. Sie zeigen weder Namen noch Beträge.',
  refused:
    'Mitteilungen sind für diese App nicht erlaubt, daher erscheint keine Erinnerung. Erlaube sie in den Systemeinstellungen.',
  allow: 'Mitteilungen erlauben',
  failed: 'Die Erinnerungen konnten nicht eingerichtet werden.',
  notification: {
    title: 'Heute ist etwas fällig',
    body: 'Öffne Budget Planner, um mehr zu sehen.',
  },
};
