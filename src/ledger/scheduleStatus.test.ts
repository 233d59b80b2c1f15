import { billRule, transferRule, withRules } from '../testing/rules';
import { nextBills, reminderDays, ruleStatuses } from './scheduleStatus';

const TODAY = '2027-01-06';
const pay = { kind: 'income', categoryId: 'pay' } as const;
const yearly = { frequency: 'yearly' } as const;
const ledger = withRules(
  billRule('2026-01-02', {
    id: 'over',
    endDate: '2026-02-01',
    nextDue: '2026-02-02',
  }),
  billRule('2027-01-07', { id: 'paused', active: false }),
  billRule('2027-01-20', { id: 'rent', endDate: '2027-02-20' }),
  billRule('2027-01-08', { id: 'salary', ...pay }),
  transferRule('2027-01-20', yearly),
  billRule('2027-01-03', { id: 'bonus', ...pay, ...yearly, autoPost: false }),
);

it('lists what is due, then what is coming, then what is idle', () => {
  expect(
    ruleStatuses(ledger, TODAY).map(({ rule, state }) => `${rule.id} ${state}`),
  ).toEqual([
    'bonus due',
    'salary upcoming',
    'rent upcoming',
    'saving upcoming',
    'paused paused',
    'over ended',
  ]);
});

it('counts income among the bills only while it waits for the user', () => {
  expect(nextBills(ledger, TODAY).map(({ rule }) => rule.id)).toEqual([
    'bonus',
    'rent',
    'saving',
  ]);
});

it('reminds once a day, of running bills and of income to confirm', () => {
  expect(reminderDays(ledger, TODAY)).toEqual([
    '2027-01-20',
    '2027-02-20',
    '2028-01-03',
  ]);
});
