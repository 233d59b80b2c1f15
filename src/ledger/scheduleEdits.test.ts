import fc from 'fast-check';
import { anyDay } from '../testing/arbitraries';
import {
  after,
  billRule,
  datesOf,
  entriesOf,
  on,
  transferRule,
  withRules,
} from '../testing/rules';
import { reopened, storeWith } from '../testing/stores';
import { applyCheckedChange } from './checkedChange';
import type { Ledger } from './ledger';
import { catchUp, confirmPeriod, setRuleActive } from './schedule';
import { deleteRule, outlookOf, saveRule } from './scheduleEdits';
import { statusOf } from './scheduleStatus';
import { type BillRule, FREQUENCIES } from './schema';

const rent = billRule('2027-01-15');
const edit = (today: string, fields: Partial<BillRule>) => (ledger: Ledger) =>
  saveRule(ledger, { ...rent, ...fields }, on(today));
const nextDue = (ledger: Ledger) => ledger.recurringRules[0].nextDue;
const running = after(withRules(), edit('2027-02-15', {}));

it('says how many entries a past start will post, and posts those', () => {
  const weekly = billRule('2025-01-01', { frequency: 'weekly' });
  expect(outlookOf(withRules(), weekly, undefined, '2027-01-06')).toEqual({
    count: 106,
    first: '2025-01-01',
  });
  expect(datesOf(after(withRules(), edit('2027-01-06', weekly)))).toHaveLength(
    106,
  );
});

it('posts a transfer just typed even though its rule asks', () => {
  const abroad = transferRule('2027-01-06', { toAccountId: 'yen' });
  const savedOn = (today: string) =>
    after(withRules(), ledger =>
      saveRule(ledger, abroad, on(today), { note: 'Tokyo' }),
    );
  expect(entriesOf(savedOn('2027-03-01'))).toMatchObject([
    { date: '2027-01-06', note: 'Tokyo' },
  ]);
  expect(nextDue(savedOn('2027-03-01'))).toBe('2027-02-06');
  expect(entriesOf(savedOn('2027-01-05'))).toEqual([]);
});

it('leaves what was posted alone when the rule is edited', () => {
  const ledger = after(running, edit('2027-02-20', { amountMinor: 90000 }));
  expect(ledger.months).toBe(running.months);
  expect(nextDue(ledger)).toBe('2027-03-15');
});

it.each([
  ['an earlier start', '2027-02-20', { startDate: '2026-01-25' }, '2027-02-25'],
  ['a posting day', '2027-02-15', { startDate: '2026-01-15' }, '2027-03-15'],
  ['a clock set back', '2027-01-02', { frequency: 'weekly' }, '2027-02-19'],
] as const)('continues a changed schedule: %s', (_, today, fields, next) => {
  const ledger = after(running, edit(today, fields));
  expect([datesOf(ledger), nextDue(ledger)]).toEqual([datesOf(running), next]);
});

it('revives an ended rule from today', () => {
  const ledger = after(
    withRules(),
    edit('2027-06-01', { endDate: '2027-01-31' }),
    edit('2027-06-01', { endDate: null }),
  );
  expect(datesOf(ledger)).toEqual(['2027-01-15']);
  expect(nextDue(ledger)).toBe('2027-06-15');
});

it('keeps waiting periods when only the end changes', () => {
  const ledger = after(
    withRules(),
    edit('2027-03-01', { autoPost: false }),
    edit('2027-03-01', { autoPost: false, endDate: '2027-12-31' }),
  );
  expect(nextDue(ledger)).toBe('2027-01-15');
});

it('keeps the entries of a deleted rule, and links them again on undo', () => {
  const before = after(withRules(), ledger =>
    saveRule(
      ledger,
      transferRule('2027-01-01', {
        fee: { amountMinor: 1, categoryId: 'food' },
      }),
      on('2027-02-01'),
    ),
  );
  const { ledger, undo } = applyCheckedChange(
    before,
    deleteRule(before, 'saving') ?? {},
  );
  expect(ledger.recurringRules).toEqual([]);
  expect(entriesOf(ledger).map(entry => entry.recurringId)).toEqual(
    Array(4).fill(null),
  );
  expect(after(ledger, () => undo)).toEqual(before);
});

const anyAction = fc.oneof(
  anyDay.map(day => (ledger: Ledger) => catchUp(ledger, on(day))),
  anyDay.map(day => (ledger: Ledger) => {
    const status = statusOf(ledger, ledger.recurringRules[0], day);
    return status.state === 'due'
      ? confirmPeriod(ledger, { ruleId: 'bill', ...status }, on(day).now)
      : null;
  }),
  fc.tuple(anyDay, fc.boolean()).map(
    ([day, active]) =>
      (ledger: Ledger) =>
        setRuleActive(ledger, 'bill', active, on(day)),
  ),
  fc
    .tuple(anyDay, anyDay, fc.constantFrom(...FREQUENCIES), fc.boolean())
    .map(([day, startDate, frequency, autoPost]) =>
      edit(day, { startDate, frequency, autoPost }),
    ),
);

it('posts no day twice, whatever is done and wherever the clock jumps', () => {
  fc.assert(
    fc.property(fc.array(anyAction, { maxLength: 15, size: 'max' }), plans => {
      const posted: string[] = [];
      const watched = plans.map(plan => (ledger: Ledger) => {
        const change = plan(ledger);
        posted.push(...(change?.add?.entries ?? []).map(({ date }) => date));
        return change;
      });
      const ledger = after(withRules(rent), ...watched);
      expect(datesOf(ledger)).toEqual(posted.sort());
    }),
    { numRuns: 300 },
  );
});

it.each(['before', 'halfway', 'after'] as const)(
  'posts once when any write fails %s taking effect',
  async failure => {
    const plan = (ledger: Ledger) => catchUp(ledger, on('2027-03-01'));
    for (const failingWrite of [1, 2, 3]) {
      const { store, files } = await storeWith(withRules(rent));
      let writes = 0;
      files.failure = operation =>
        operation === 'write' && ++writes === failingWrite ? failure : null;
      await store.save(plan).catch(() => undefined);
      expect(writes).toBeGreaterThanOrEqual(failingWrite);
      expect(datesOf(after(await reopened(files), plan))).toHaveLength(2);
      await store.save(plan);
      expect(datesOf(await reopened(files))).toEqual([
        '2027-01-15',
        '2027-02-15',
      ]);
    }
  },
);
