import type { ReactElement } from 'react';
import { IconBadge } from '../../../components/ui/IconBadge';
import { ListRow } from '../../../components/ui/ListRow';
import type { BudgetStatus } from '../../../ledger/budgets';
import { getById } from '../../../ledger/ledger';
import type { Category } from '../../../ledger/schema';
import { useLedger } from '../../../state/LedgerProvider';
import { BudgetBar, useBudgetTexts } from '../../common/BudgetBar';
import { GapTags } from '../../common/GapTags';

interface BudgetRowProps {
  status: BudgetStatus;
  onPress: (category: Category) => void;
}

export function BudgetRow({ status, onPress }: BudgetRowProps): ReactElement {
  const category = getById(useLedger().categories, status.categoryId);
  const { spent, left } = useBudgetTexts()(status);
  const testID = `budget-${category.id}`;
  return (
    <>
      <ListRow
        title={category.name}
        label={[category.name, spent, left].join(', ')}
        leading={<IconBadge icon={category.icon} colour={category.colour} />}
        onPress={() => onPress(category)}
        testID={testID}
      >
        <BudgetBar use={status} testID={testID} />
      </ListRow>
      <GapTags gaps={status.gaps} />
    </>
  );
}
