import { type ReactElement, useMemo } from 'react';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import type { Ledger } from '../../../ledger/ledger';
import type { CategoryKind } from '../../../ledger/schema';
import { recentCategories } from '../../../ledger/transactionEdits';

const SHOWN = 6;

interface RecentCategoriesProps {
  ledger: Ledger;
  kind: CategoryKind;
  value: string | null;
  onChange: (id: string) => void;
}

export function RecentCategories({
  ledger,
  kind,
  value,
  onChange,
}: RecentCategoriesProps): ReactElement {
  const categories = useMemo(
    () => recentCategories(ledger, kind, SHOWN),
    [ledger, kind],
  );
  return (
    <ChipRow>
      {categories.map(({ id, name, icon, colour }) => (
        <Chip
          key={id}
          label={name}
          icon={icon}
          iconColour={colour}
          selected={id === value}
          testID={`recent-category-${id}`}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}
