import { useFormats } from '../../../components/format/useFormats';
import { useSettings } from '../../../state/LedgerProvider';

/** Formats an amount of the base currency. */
export function useBaseMoney(): (minor: number) => string {
  const { money } = useFormats();
  const { baseCurrency } = useSettings();
  return minor => money(minor, baseCurrency);
}
