import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../components/format/useFormats';
import { Row } from '../../components/ui/Row';
import { Tag } from '../../components/ui/Tag';
import { type Gaps, hasGaps } from '../../ledger/valuation';
import { useAppNavigation } from './routes';

/** Says what a figure leaves out. It is a button, so keep it outside other buttons. */
export function GapTags({ gaps }: { gaps: Gaps }): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  if (!hasGaps(gaps)) {
    return null;
  }
  const [currency] = gaps.missingRates;
  return (
    <Row gap="sm" wrap>
      {currency && (
        <Tag
          label={t('common.rateMissing')}
          colour="warning"
          onPress={() => navigation.navigate('Rate', { currency })}
          testID="rate-missing"
        />
      )}
      {gaps.unreadableMonths.length > 0 && (
        <Tag
          label={t('storage.lacksMonths', {
            months: gaps.unreadableMonths.map(formats.month).join(', '),
          })}
          colour="danger"
        />
      )}
    </Row>
  );
}
