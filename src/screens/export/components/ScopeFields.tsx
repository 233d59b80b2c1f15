import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { PeriodPicker } from '../../../components/ui/PeriodPicker';
import { Stack } from '../../../components/ui/Stack';
import { useSettings } from '../../../state/LedgerProvider';
import { useToday } from '../../../state/useToday';
import {
  AccountsChip,
  CategoriesChip,
  TypesChip,
} from '../../common/filterChips';
import type { ExportScope } from '../hooks/useExportScope';

export function ScopeFields({ view, change }: ExportScope): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <PeriodPicker
        period={view.period}
        startDay={useSettings().monthStartDay}
        today={useToday()}
        onChange={period => change({ period })}
        allTime={{
          value: view.allTime,
          onChange: allTime => change({ allTime }),
        }}
      />
      <ChipRow>
        {view.text !== '' && (
          <Chip
            selected
            label={t('exporting.search', { text: view.text })}
            trailingIcon="close"
            onPress={() => change({ text: '' })}
            testID="export-search"
          />
        )}
        <AccountsChip
          value={view.accountIds}
          onChange={accountIds => change({ accountIds })}
        />
        <CategoriesChip
          value={view.categoryIds}
          onChange={categoryIds => change({ categoryIds })}
        />
        <TypesChip value={view.types} onChange={types => change({ types })} />
      </ChipRow>
    </Stack>
  );
}
