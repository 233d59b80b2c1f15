import {
  after,
  billRule,
  datesOf,
  entriesOf,
  on,
  transferRule,
  withRules,
} from '../testing/rules';
import { isTransfer, summarise } from './entries';
import { getById, type Ledger } from './ledger';
import {
  catchUp,
  confirmPeriod,
  rulesAfterArchive,
  setRuleActive,
  skipPeriod,
} from './schedule';
import { statusOf } from './scheduleStatus';

const open = (today: string) => (ledger: Ledger) => catchUp(ledger, on(today));
const nextDue = (ledger: Ledger) => ledger.recurringRules[0].nextDue;
const status = (ledger: Ledger, today: string) =>
  statusOf(ledger, ledger.recurringRules[0], today);
const FEE = { amountMinor: 150, categoryId: 'food' };
const { now } = on('2027-03-01');

describe('catching up', () => {
  it('posts day 31 once a month, however often the app opens', () => {
    const ledger = after(
      withRules(billRule('2027-01-31')),
      open('2027-05-01'),
      open('2027-05-01'),
    );
    expect(datesOf(ledger)).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
    expect(nextDue(ledger)).toBe('2027-05-31');
    expect(catchUp(ledger, on('2027-05-30'))).toBeNull();
  });

  it('repeats a transfer without spending anything', () => {
    const ledger = after(
      withRules(transferRule('2027-01-31')),
      open('2027-03-01'),
    );
    expect(datesOf(ledger)).toEqual(['2027-01-31', '2027-02-28']);
    expect(entriesOf(ledger).every(isTransfer)).toBe(true);
    expect(nextDue(ledger)).toBe('2027-03-31');
  });

  it('books the fee with each transfer', () => {
    const ledger = after(
      withRules(transferRule('2027-01-31', { fee: FEE })),
      open('2027-01-31'),
    );
    const [transfer, fee] = entriesOf(ledger);
    expect(transfer).toMatchObject({ recurringId: 'saving', note: 'Saving' });
    expect(fee).toMatchObject({ ...FEE, transferId: transfer.id });
  });

  it('posts on the end date and then stops', () => {
    const ledger = after(
      withRules(billRule('2027-01-15', { endDate: '2027-02-15' })),
      open('2027-09-01'),
    );
    expect(datesOf(ledger)).toEqual(['2027-01-15', '2027-02-15']);
    expect(status(ledger, '2027-09-01').state).toBe('ended');
  });

  it('never brings back a deleted posting, even with the clock set back', () => {
    const ledger = after(
      withRules(billRule('2027-01-15')),
      open('2027-02-20'),
      current => ({ remove: { entries: entriesOf(current).slice(1) } }),
      open('2027-01-20'),
      open('2027-02-21'),
    );
    expect(datesOf(ledger)).toEqual(['2027-01-15']);
  });

  it('holds one rule at an unreadable month and lets the others go on', () => {
    const damaged: Ledger = {
      ...withRules(billRule('2027-01-15'), transferRule('2027-03-01')),
      absentMonths: {
        '2027-02': { reason: 'unreadable', summary: summarise([]) },
      },
    };
    const held = after(damaged, open('2027-03-20'));
    expect(datesOf(held)).toEqual(['2027-01-15', '2027-03-01']);
    expect(status(held, '2027-03-20')).toMatchObject({
      state: 'due',
      unreadable: true,
    });
    const freed = after(
      held,
      ledger => skipPeriod(ledger, { ruleId: 'bill', date: '2027-02-15' }),
      open('2027-03-20'),
    );
    expect(datesOf(freed)).toContain('2027-03-15');
  });
});

describe('a rule that asks', () => {
  const abroad = withRules(
    transferRule('2027-01-31', { toAccountId: 'yen', fee: FEE }),
  );
  const first = { ruleId: 'saving', date: '2027-01-31' };

  it('is any transfer across currencies', () => {
    expect(catchUp(abroad, on('2027-03-01'))).toBeNull();
    expect(status(abroad, '2027-03-01')).toMatchObject({
      state: 'due',
      date: '2027-01-31',
      count: 2,
    });
  });

  it('posts one period on its own date with edited amounts, once', () => {
    const edits = { amountMinor: 9000, toAmountMinor: 14500, feeMinor: 0 };
    const confirm = (ledger: Ledger) =>
      confirmPeriod(ledger, first, now, edits);
    const ledger = after(abroad, confirm, confirm);
    expect(entriesOf(ledger)).toMatchObject([
      { date: '2027-01-31', amountMinor: 9000, toAmountMinor: 14500 },
    ]);
    expect(ledger.recurringRules).toEqual([
      { ...abroad.recurringRules[0], nextDue: '2027-02-28' },
    ]);
  });

  it('skips one period, once', () => {
    const skip = (ledger: Ledger) => skipPeriod(ledger, first);
    const ledger = after(abroad, skip, skip);
    expect([datesOf(ledger), nextDue(ledger)]).toEqual([[], '2027-02-28']);
  });
});

describe('pausing', () => {
  const setActive = (active: boolean, today: string) => (ledger: Ledger) =>
    setRuleActive(ledger, 'bill', active, on(today));
  const setArchived = (archived: boolean) => (ledger: Ledger) => ({
    update: { accounts: [{ ...getById(ledger.accounts, 'bank'), archived }] },
  });
  const running = after(withRules(billRule('2027-01-15')), open('2027-01-15'));

  it('resumes from today and posts nothing for the pause', () => {
    const ledger = after(
      running,
      setActive(false, '2027-01-20'),
      open('2027-04-15'),
      setActive(true, '2027-04-15'),
    );
    expect(datesOf(ledger)).toEqual(['2027-01-15', '2027-04-15']);
  });

  it('does not repeat what was posted on the day it resumes', () => {
    const ledger = after(
      running,
      setActive(false, '2027-01-15'),
      setActive(true, '2027-01-15'),
    );
    expect(nextDue(ledger)).toBe('2027-02-15');
  });

  it('posts nothing for the time that an account was archived', () => {
    const archived = after(running, setArchived(true), open('2027-04-01'));
    expect(status(archived, '2027-04-01')).toMatchObject({
      state: 'archived',
      account: { id: 'bank' },
    });
    const back = after(archived, setArchived(false), open('2027-04-20'));
    expect(datesOf(back)).toEqual(['2027-01-15', '2027-04-15']);
  });

  it('drops that time even if no catch-up was saved in between', () => {
    const archived = after(running, setArchived(true));
    expect(rulesAfterArchive(archived, 'bank', '2027-04-01')).toMatchObject([
      { nextDue: '2027-04-15' },
    ]);
    expect(rulesAfterArchive(archived, 'savings', '2027-04-01')).toEqual([]);
  });
});
