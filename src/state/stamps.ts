import { v4 as uuid } from 'uuid';
import { type Day, dayOf } from '../ledger/calendar';

export function newId(): string {
  return uuid();
}

export function currentInstant(): string {
  return new Date().toISOString();
}

export function currentDay(): Day {
  return dayOf(new Date());
}
