import { account, ledgerWith, transfer } from '../testing/records';
import type { Account, DeviceMemory } from './schema';
import { recentRoutes, usualRoute } from './transferRoute';

const ACCOUNTS = [
  account('loan', { type: 'loan' }),
  account('bank'),
  account('cash'),
  account('old', { archived: true }),
];
const LAST = { lastTransferFromId: 'cash', lastTransferToId: 'bank' };

function route(
  memory: Partial<DeviceMemory>,
  asked = {},
  accounts: Account[] = ACCOUNTS,
) {
  const device = { ...ledgerWith().device, ...memory };
  return Object.values(usualRoute(ledgerWith([], { accounts, device }), asked));
}

it('opens with the last pair', () => {
  expect(route(LAST)).toEqual(['cash', 'bank']);
});

it('guesses no destination unless there is only one', () => {
  expect(route({})).toEqual(['bank', null]);
  expect(route({}, {}, ACCOUNTS.slice(1))).toEqual(['bank', 'cash']);
  expect(route({}, {}, [])).toEqual([null, null]);
});

it('puts what was asked for first, and never one account on both sides', () => {
  expect(route(LAST, { toId: 'loan' })).toEqual(['cash', 'loan']);
  expect(route(LAST, { toId: 'cash' })).toEqual(['bank', 'cash']);
  expect(route(LAST, { fromId: 'bank' })).toEqual(['bank', null]);
});

it('forgets accounts that are archived or gone', () => {
  expect(
    route({ lastTransferFromId: 'gone', lastTransferToId: 'old' }),
  ).toEqual(['bank', null]);
});

describe('with earlier transfers', () => {
  const moved = (day: number, fromAccountId, toAccountId, recurringId = null) =>
    transfer(`2027-01-0${day}`, 100, {
      fromAccountId,
      toAccountId,
      recurringId,
    });
  const ledger = ledgerWith(
    [
      moved(1, 'bank', 'cash'),
      moved(2, 'bank', 'old'),
      moved(3, 'bank', 'loan', 'rule'),
      moved(4, 'bank', 'cash', 'rule'),
      moved(5, 'cash', 'bank'),
    ],
    { accounts: ACCOUNTS },
  );

  it('lists each open pair once, newest first', () => {
    expect(
      recentRoutes(ledger).map(({ from, to, byHand }) => [
        from.id,
        to.id,
        byHand,
      ]),
    ).toEqual([
      ['cash', 'bank', true],
      ['bank', 'cash', true],
      ['bank', 'loan', false],
    ]);
  });

  it('pays an account from where it was last paid', () => {
    const device = { ...ledger.device, ...LAST };
    expect(usualRoute({ ...ledger, device }, { toId: 'loan' }).fromId).toBe(
      'bank',
    );
  });

  it('takes the source from them on a new device', () => {
    expect(usualRoute(ledger, {}).fromId).toBe('cash');
  });
});
