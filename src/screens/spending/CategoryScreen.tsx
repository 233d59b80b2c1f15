import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeriodLabel } from '../../components/format/usePeriodLabel';
import { EmptyState } from '../../components/ui/EmptyState';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { nearestMonth } from '../../ledger/categoryDetail';
import { findById } from '../../ledger/ledger';
import type { Category } from '../../ledger/schema';
import { useLedgerPart, useSettings } from '../../state/LedgerProvider';
import { useCurrentMonth, useToday } from '../../state/useToday';
import { useAppNavigation, useParams, type ViewScope } from '../common/routes';
import { WhenLoaded } from '../common/WhenLoaded';
import { CategoryFigures } from './components/CategoryFigures';
import { readScope, toViewScope } from './scope';

export function CategoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, scope } = useParams<'Category'>();
  const category = useLedgerPart(ledger => findById(ledger.categories, id));
  return category ? (
    <CategoryPage category={category} view={scope} />
  ) : (
    <PushedScreen title={t('common.category')}>
      <EmptyState
        icon="pricetag-outline"
        title={t('spending.gone.title')}
        message={t('spending.gone.message')}
      />
    </PushedScreen>
  );
}

function CategoryPage({
  category,
  view,
}: {
  category: Category;
  view: ViewScope | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { monthStartDay } = useSettings();
  const today = useToday();
  const currentMonth = useCurrentMonth();
  const { id, kind } = category;
  const scope = useMemo(
    () => ({ ...readScope(view, currentMonth), kind, categoryIds: [id] }),
    [view, currentMonth, kind, id],
  );
  // Fixed when the page opens, so that the bars stay put while they are tapped.
  const [lastMonth] = useState(() =>
    nearestMonth(scope.period, monthStartDay, today),
  );
  const { label, subtitle } = usePeriodLabel(scope.period, monthStartDay);
  return (
    <PushedScreen
      title={category.name}
      subtitle={[label, subtitle].filter(Boolean).join(' · ')}
      action={{
        icon: 'share-outline',
        label: t('spending.export'),
        onPress: () =>
          navigation.navigate('Export', { scope: toViewScope(scope) }),
        testID: 'category-export',
      }}
      scroll={false}
    >
      <WhenLoaded>
        <CategoryFigures
          category={category}
          scope={scope}
          lastMonth={lastMonth}
          onChooseMonth={month =>
            navigation.setParams({
              scope: { ...view, period: { kind: 'month', month } },
            })
          }
        />
      </WhenLoaded>
    </PushedScreen>
  );
}
