import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../../components/format/useFormats';
import { AppText } from '../../../components/ui/AppText';
import { Row } from '../../../components/ui/Row';
import type { EntryFilter } from '../../../ledger/search';
import { useSettings } from '../../../state/LedgerProvider';
import { space } from '../../../theme';
import { GapTags } from '../../common/GapTags';
import { joinDetails } from '../../common/rowTexts';
import { useMatchTotals } from '../hooks/useMatchTotals';

const KINDS = ['expense', 'income'] as const;

/** How many entries match, and what they add up to. */
export function MatchSummary({
  filter,
}: {
  filter: EntryFilter;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { baseCurrency } = useSettings();
  const totals = useMatchTotals(filter);
  return (
    <Row gap="sm" wrap style={styles.line}>
      {totals && (
        <>
          <AppText
            variant="caption"
            colour="muted"
            style={styles.text}
            testID="match-summary"
          >
            {joinDetails(
              t('common.entries', { count: totals.count }),
              ...KINDS.filter(kind => totals[kind] > 0).map(
                kind =>
                  `${t(`common.totals.${kind}`)}\u00a0${formats.money(totals[kind], baseCurrency)}`,
              ),
            )}
          </AppText>
          {/* The list names the unreadable months itself. */}
          <GapTags gaps={{ ...totals.gaps.net, unreadableMonths: [] }} />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Keeps its height while it adds up, so that the rows do not jump.
  line: { minHeight: space.xxl, paddingHorizontal: space.xs },
  text: { flexShrink: 1 },
});
