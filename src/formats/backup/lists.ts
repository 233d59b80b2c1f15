import type * as z from 'zod';
import type { Fault } from '../../ledger/integrity';
import { fieldProblemOf } from '../../ledger/schema';
import { inBatches, type Steps } from '../steps';
import { isObject } from './document';
import { BackupRefused, type FieldRefusal, type ListName } from './refusal';

const BATCH = 200;
const LABEL_LENGTH = 40;

type Flaw = Omit<FieldRefusal, 'record'>;

export function flawOf({ issues: [issue] }: z.ZodError): Flaw {
  return {
    field: issue?.path.join('.') ?? '',
    problem: fieldProblemOf(issue?.message),
  };
}

function labelOf(record: unknown): string {
  const label = isObject(record)
    ? [record.name, record.id, record.currency].find(
        value => typeof value === 'string' && value.trim() !== '',
      )
    : undefined;
  return typeof label === 'string'
    ? Array.from(label.slice(0, 2 * LABEL_LENGTH))
        .slice(0, LABEL_LENGTH)
        .join('')
    : '';
}

/** Visits each record in turn, and refuses the first in which `findFlaw` finds one. */
export function* checkList<Item>(
  list: ListName,
  records: readonly Item[],
  findFlaw: (record: Item) => Flaw | null,
): Steps<void> {
  let position = 0;
  yield* inBatches(records, BATCH, batch => {
    for (const record of batch) {
      position += 1;
      const flaw = findFlaw(record);
      if (flaw) {
        throw new BackupRefused({
          record: { list, position, label: labelOf(record) },
          ...flaw,
        });
      }
    }
  });
}

export function* parseList<Item>(
  list: ListName,
  records: readonly unknown[],
  schema: z.ZodType<Item>,
): Steps<Item[]> {
  const items: Item[] = [];
  yield* checkList(list, records, record => {
    const result = schema.safeParse(record);
    if (!result.success) {
      return flawOf(result.error);
    }
    items.push(result.data);
    return null;
  });
  return items;
}

/** A check that finds fault with any key that it is given a second time. */
export function onlyOnce(field: string): (key: string) => Fault | null {
  const seen = new Set<string>();
  return key => {
    const known = seen.size;
    return seen.add(key).size === known ? { field, problem: 'repeated' } : null;
  };
}
