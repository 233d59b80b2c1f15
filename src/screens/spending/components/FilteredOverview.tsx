import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/ui/Row';
import { Segments } from '../../../components/ui/Segments';
import { type OverviewScope, rangeRead } from '../../../ledger/comparison';
import { useSettings } from '../../../state/LedgerProvider';
import { AccountsChip } from '../../common/filterChips';
import { WhenLoaded } from '../../common/WhenLoaded';
import { OverviewFigures } from './OverviewFigures';

const KINDS = ['expense', 'income'] as const;

interface FilteredOverviewProps {
  scope: OverviewScope;
  onChange: (scope: OverviewScope) => void;
  /** For a screen without an export button of its own. */
  offersExport?: boolean;
}

/** The choice of kind and accounts, over the figures. */
export function FilteredOverview({
  scope,
  onChange,
  offersExport = false,
}: FilteredOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { monthStartDay } = useSettings();
  return (
    <>
      <Row gap="sm" wrap>
        <View style={styles.kinds}>
          <Segments
            quiet
            label={t('spending.kindLabel')}
            options={KINDS.map(id => ({
              id,
              label: t(`common.totals.${id}`),
              testID: `spending-${id}`,
            }))}
            value={scope.kind}
            onChange={kind => onChange({ ...scope, kind })}
          />
        </View>
        <AccountsChip
          value={scope.accountIds ?? []}
          onChange={accountIds => onChange({ ...scope, accountIds })}
        />
      </Row>
      <WhenLoaded range={rangeRead(scope.period, monthStartDay)}>
        <OverviewFigures scope={scope} offersExport={offersExport} />
      </WhenLoaded>
    </>
  );
}

const styles = StyleSheet.create({
  kinds: { flexGrow: 1, flexBasis: 190 },
});
