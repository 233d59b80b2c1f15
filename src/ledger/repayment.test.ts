import { account, expense, ledgerWith, transfer } from '../testing/records';
import { repaymentOf } from './repayment';

const pay = (minor, date = '2027-01-10') =>
  transfer(date, minor, { toAccountId: 'loan' });
const borrow = minor =>
  transfer('2027-01-01', minor, { fromAccountId: 'loan', toAccountId: 'bank' });
const interest = minor => expense('2027-01-05', minor, { accountId: 'loan' });

function repayment(owed, entries) {
  const accounts = [
    account('bank'),
    account('loan', { type: 'loan', openingBalanceMinor: 0 - owed }),
  ];
  return repaymentOf(ledgerWith(entries, { accounts }), 'loan');
}

test.each([
  ['nothing paid yet', 1000, [], 0, 1000, 0],
  [
    'instalments over months',
    1000,
    [pay(100), pay(150, '2027-02-10')],
    250,
    1000,
    25,
  ],
  [
    'interest adds to the total',
    1000,
    [interest(200), pay(300)],
    300,
    1200,
    25,
  ],
  ['a loan paid out by transfer', 0, [borrow(800), pay(200)], 200, 800, 25],
  ['a cent short is not settled', 100_000, [pay(99_999)], 99_999, 100_000, 99],
  ['paid too much', 1000, [pay(1200)], 1000, 1000, 100],
])('%s', (_name, owed, entries, repaidMinor, totalMinor, percent) => {
  expect(repayment(owed, entries)).toMatchObject({
    repaidMinor,
    totalMinor,
    percent,
  });
});

test('there is no repayment where nothing was ever owed', () => {
  expect(repayment(0, [])).toBeNull();
  expect(repayment(0, [pay(500)])).toBeNull();
});
