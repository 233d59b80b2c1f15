import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { Notice } from '../../../components/ui/Notice';
import { type Breakdown, leftOutOf } from '../../../ledger/drillDown';
import { GapTags } from '../../common/GapTags';
import { useAppNavigation } from '../../common/routes';

/** Says what a total leaves out, with the way to put it right. */
export function LeftOutNotices({
  breakdown: { sums, gaps },
}: {
  breakdown: Breakdown;
}): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const navigation = useAppNavigation();
  return (
    <>
      {leftOutOf(sums).map(({ currency, minor, count }) => (
        <Notice
          key={currency}
          tone="warning"
          title={`${currency}: ${t('common.rateMissing')}`}
          message={t('spending.rates.leftOut', {
            count,
            amount: money(minor, currency),
          })}
          actions={[
            {
              label: t('spending.rates.add'),
              onPress: () => navigation.navigate('Rate', { currency }),
              testID: `add-rate-${currency}`,
            },
          ]}
          testID={`left-out-${currency}`}
        />
      ))}
      <GapTags gaps={{ ...gaps, missingRates: [] }} />
    </>
  );
}
