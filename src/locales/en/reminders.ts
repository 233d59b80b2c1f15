export const reminders = {
  title: 'Bill reminders',
  hint: 'In the morning when something is due. They show no names or amounts.',
  refused:
    'Notifications are not allowed for this app, so no reminder can appear. Allow them in the system settings.',
  allow: 'Allow notifications',
  failed: 'Reminders could not be set up.',
  notification: {
    title: 'Something is due today',
    body: 'Open Budget Planner to see what it is.',
  },
};
