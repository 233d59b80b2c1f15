import type { TFunction } from 'i18next';
import { MAX_BACKUP_MB } from '../../formats/backup/document';
import type { FieldRefusal, Refusal } from '../../formats/backup/refusal';
import { MAX_ENTRIES } from '../../ledger/integrity';
import type { en } from '../../locales/en';

type FieldWord = keyof typeof en.restore.fields;

const FIELDS_BY_WORD: Record<FieldWord, string[]> = {
  id: ['id'],
  name: ['name'],
  type: ['type', 'kind'],
  currency: ['currency', 'base', 'baseCurrency'],
  amount: ['amountMinor', 'openingBalanceMinor', 'limitMinor'],
  received: ['toAmountMinor'],
  account: ['accountId', 'fromAccountId'],
  destination: ['toAccountId'],
  category: ['categoryId'],
  date: [
    'date',
    'startDate',
    'endDate',
    'nextDue',
    'createdAt',
    'updatedAt',
    'exportedAt',
  ],
  month: ['month'],
  note: ['note'],
  transfer: ['transferId'],
  rate: ['ratePerBase'],
  version: ['schemaVersion'],
  list: [
    'accounts',
    'categories',
    'transactions',
    'transfers',
    'budgets',
    'recurringRules',
    'exchangeRates',
  ],
  setting: [
    'settings',
    'language',
    'lockDelaySec',
    'monthStartDay',
    'remindersEnabled',
  ],
  other: [],
};

/** In words, and by its key, which is what someone mending the file searches for. */
function fieldName(field: string, t: TFunction): string {
  const key = field.slice(field.lastIndexOf('.') + 1);
  const word = (Object.keys(FIELDS_BY_WORD) as FieldWord[]).find(candidate =>
    FIELDS_BY_WORD[candidate].includes(key),
  );
  return t('restore.place.field', {
    word: t(`restore.fields.${word ?? 'other'}`),
    key: field,
  });
}

function placeOf({ record, field }: FieldRefusal, t: TFunction): string {
  const numbered =
    record &&
    t(`restore.records.${record.list}`, { position: record.position });
  const named = record?.label
    ? t('restore.place.record', { numbered, label: record.label })
    : numbered;
  return [named, field && fieldName(field, t)].filter(Boolean).join('\n');
}

export function describeRefusal(refusal: Refusal, t: TFunction): string {
  return typeof refusal === 'string'
    ? t(`restore.fileProblems.${refusal}`, {
        megabytes: MAX_BACKUP_MB,
        entries: MAX_ENTRIES,
      })
    : `${placeOf(refusal, t)}: ${t(`restore.fieldProblems.${refusal.problem}`)}`;
}
