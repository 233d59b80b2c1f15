export const rates = {
  title: 'Exchange rates',
  rate: 'Exchange rate',
  add: 'Add a rate',
  updated: 'Updated {{day}}',
  empty: 'No rates yet',
  emptyMessage: 'You need one once you have an account in another currency.',
  explanation:
    'Every period is valued at these rates, past ones too. Changing a rate never changes an entry or a balance.',
  from: 'From',
  to: 'To',
  oneUnit: '1 {{currency}} equals',
  swap: 'Other way round',
  chooseCurrency: 'Choose a currency.',
  deleted: 'Rate deleted',
};
