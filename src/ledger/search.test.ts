import { expense, income, ledgerWith, transfer } from '../testing/records';
import { findEntries, newestEntries } from './search';

const cafe = expense('2026-12-31', 350, { note: 'CAFÉ an der Straße' });
const pay = income('2027-01-01', 1000, { accountId: 'dollars' });
const putAside = transfer('2027-01-31', 500, { note: 'for the cafe' });
const ledger = ledgerWith([putAside, cafe, pay]);

test.each([
  [{ text: ' Cafe ' }, [cafe, putAside]],
  [{ text: 'strasse' }, [cafe]],
  [{ text: 'SAVINGS' }, [putAside]],
  [
    { text: 'café', range: { from: '2027-01-31', to: '2027-01-31' } },
    [putAside],
  ],
  [{ text: '.*' }, []],
  [{ accountIds: ['savings', 'dollars'] }, [pay, putAside]],
  [{ categoryIds: ['food'] }, [cafe]],
  [{ types: ['income', 'transfer'], accountIds: ['bank'] }, [putAside]],
])('%j', (filter, found) => {
  expect(findEntries(ledger, filter)).toEqual(found);
  expect(newestEntries(ledger, filter, 1)).toEqual(found.slice(-1));
});
