import type { IconName } from '../../../components/ui/Icon';
import type { Difference } from '../../../ledger/comparison';
import type { CategoryKind } from '../../../ledger/schema';
import type { Colour } from '../../../theme';

/** The arrow tells the direction, and the colour whether it is welcome. With nothing before, neither can be said. */
export function trendOf(
  { deltaMinor, percent }: Difference,
  kind: CategoryKind,
): { icon: IconName; colour: Colour } {
  if (deltaMinor === 0) {
    return { icon: 'remove-outline', colour: 'muted' };
  }
  if (percent === null) {
    return { icon: 'add-outline', colour: 'muted' };
  }
  const rose = deltaMinor > 0;
  return {
    icon: rose ? 'trending-up-outline' : 'trending-down-outline',
    colour: rose === (kind === 'income') ? 'income' : 'expense',
  };
}
