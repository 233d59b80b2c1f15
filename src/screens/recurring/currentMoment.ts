import type { Moment } from '../../ledger/schedule';
import { currentDay, currentInstant } from '../../state/stamps';

export function currentMoment(): Moment {
  return { today: currentDay(), now: currentInstant() };
}
