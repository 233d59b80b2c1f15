export const settings = {
  places: {
    Accounts: 'Accounts',
    Budgets: 'Budgets',
    Categories: 'Categories',
    Recurring: 'Recurring',
    Export: 'Export & backup',
  },
  preferences: 'Preferences',
  language: 'Language',
  baseCurrency: 'Base currency',
  monthStart: 'First day of the month',
  monthStartHint: 'Your payday, for example',
  privacy: 'Your data stays on this device. The app never goes online.',
};
