import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconBadge } from '../../components/ui/IconBadge';
import { ListRow } from '../../components/ui/ListRow';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { Segments } from '../../components/ui/Segments';
import type { Category, CategoryKind } from '../../ledger/schema';
import { useLedgerPart } from '../../state/LedgerProvider';
import { CategorySheet } from '../common/CategorySheet';

const KINDS: CategoryKind[] = ['expense', 'income'];

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<CategoryKind>('expense');
  const [editing, setEditing] = useState<{ category?: Category } | null>(null);
  const categories = useLedgerPart(ledger => ledger.categories).filter(
    category => category.kind === kind,
  );
  const inUse = categories.filter(category => !category.archived);
  const archived = categories.filter(category => category.archived);
  const add = {
    label: t('pickers.newCategory'),
    onPress: () => setEditing({}),
  };

  function renderCategory(category: Category): ReactElement {
    return (
      <ListRow
        key={category.id}
        title={category.name}
        leading={
          <IconBadge
            icon={category.icon}
            colour={category.archived ? 'muted' : category.colour}
          />
        }
        chevron
        onPress={() => setEditing({ category })}
        testID={`category-${category.id}`}
      />
    );
  }

  return (
    <PushedScreen
      title={t('pickers.categories')}
      action={{ ...add, icon: 'add', testID: 'add-category' }}
    >
      <Segments
        label={t('pickers.types')}
        options={KINDS.map(id => ({
          id,
          label: t(`common.totals.${id}`),
          testID: `kind-${id}`,
        }))}
        value={kind}
        onChange={setKind}
      />
      {inUse.length > 0 ? (
        <Card list>{inUse.map(renderCategory)}</Card>
      ) : (
        <EmptyState
          icon="pricetags-outline"
          title={t('categories.empty')}
          action={add}
        />
      )}
      {archived.length > 0 && (
        <Card list title={t('common.archived')}>
          {archived.map(renderCategory)}
        </Card>
      )}
      {editing && (
        <CategorySheet
          kind={kind}
          category={editing.category}
          onClose={() => setEditing(null)}
        />
      )}
    </PushedScreen>
  );
}
