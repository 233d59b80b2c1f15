import { account, ledgerWith } from '../testing/records';
import type { Account, DeviceMemory } from './schema';
import { usualRoute } from './transferRoute';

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
