export const navigation = {
  Dashboard: 'Dashboard',
  Transactions: 'Transactions',
  Reports: 'Reports',
  Settings: 'Settings',
  add: 'Add transaction',
};
