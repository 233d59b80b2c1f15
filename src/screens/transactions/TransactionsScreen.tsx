import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/forms/SearchField';
import { Chip } from '../../components/ui/Chip';
import { Row } from '../../components/ui/Row';
import { Stack } from '../../components/ui/Stack';
import { TabScreen } from '../../components/ui/TabScreen';
import { rangeOf } from '../../ledger/periods';
import type { EntryFilter } from '../../ledger/search';
import { useSettings } from '../../state/LedgerProvider';
import { useAppNavigation } from '../common/routes';
import { WhenLoaded } from '../common/WhenLoaded';
import { Matches } from './components/Matches';
import { ScopeControls } from './components/ScopeControls';
import { NO_FILTERS, useListScope } from './hooks/useListScope';
import { usePreparedSearch } from './hooks/usePreparedSearch';
import { useSettledText } from './hooks/useSettledText';

export function TransactionsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { monthStartDay } = useSettings();
  const { scope, change, text, setText } = useListScope();
  const searched = useSettledText(text);
  usePreparedSearch(scope.allTime || text !== '');
  const filter = useMemo((): EntryFilter => {
    const { period, allTime, ...filters } = scope;
    const range = allTime ? undefined : rangeOf(period, monthStartDay);
    return { ...filters, range, text: searched };
  }, [scope, monthStartDay, searched]);
  const showAllTime = useCallback(() => change({ allTime: true }), [change]);
  const clear = useCallback(() => {
    change(NO_FILTERS);
    setText('');
  }, [change, setText]);

  return (
    <TabScreen
      title={t('navigation.Transactions')}
      action={{
        icon: 'share-outline',
        label: t('transactions.export'),
        onPress: () =>
          navigation.navigate('Export', {
            scope: { ...scope, text: text.trim() },
          }),
        testID: 'transactions-export',
      }}
      scroll={false}
    >
      <Stack gap="xs">
        <Row gap="sm">
          <Stack grow>
            <SearchField
              label={t('transactions.search')}
              value={text}
              onChange={setText}
              testID="search"
            />
          </Stack>
          <Chip
            label={t('common.period.all')}
            selected={scope.allTime}
            onPress={() => change({ allTime: !scope.allTime })}
            testID="filter-all-time"
          />
        </Row>
        <ScopeControls scope={scope} onChange={change} />
      </Stack>
      <WhenLoaded range={filter.range}>
        <Matches filter={filter} onAllTime={showAllTime} onClear={clear} />
      </WhenLoaded>
    </TabScreen>
  );
}
