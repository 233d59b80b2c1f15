export const firstRun = {
  welcome:
    'Your money, on this device and nowhere else. No account, no cloud, no ads.',
  currencyTitle: 'Which currency do you think in?',
  currencyMessage:
    'Totals and budgets use it. Each account can have its own, and you can change it later.',
};
