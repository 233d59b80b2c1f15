import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { DateField } from '../../../components/forms/DateField';
import { Field } from '../../../components/forms/Field';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Segments } from '../../../components/ui/Segments';
import { Stack } from '../../../components/ui/Stack';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import type { Day } from '../../../ledger/calendar';
import { endsBeforeStart } from '../../../ledger/scheduleDates';
import { FREQUENCIES, type RecurringRule } from '../../../ledger/schema';
import { useOutlook } from '../hooks/useOutlook';

export type Repeat = Pick<RecurringRule, 'frequency' | 'endDate' | 'autoPost'>;

export const DEFAULT_REPEAT: Repeat = {
  frequency: 'monthly',
  endDate: null,
  autoPost: true,
};

interface ScheduleFieldsProps {
  value: Repeat;
  onChange: (value: Repeat) => void;
  startDate: Day;
  /** Shows a field for the start, in a form that has no date of its own. */
  onStartChange?: (day: Day) => void;
  acrossCurrencies?: boolean;
  /** The stored rule that is being edited. */
  ruleId?: string;
  /** Saving posts the first period even if the rule asks. */
  postsFirst?: boolean;
  /** The rule is paused, so saving posts nothing. */
  idle?: boolean;
}

/** How often, until when and whether by itself, with what saving will post. */
export function ScheduleFields(props: ScheduleFieldsProps): ReactElement {
  const { value, onChange, startDate, onStartChange, acrossCurrencies } = props;
  const { t } = useTranslation();
  const badEnd = endsBeforeStart({ ...value, startDate });
  const automatic = value.autoPost && !acrossCurrencies;
  return (
    <Stack gap="lg">
      <Field label={t('recurring.frequency')}>
        <Segments
          quiet
          label={t('recurring.frequency')}
          options={FREQUENCIES.map(id => ({
            id,
            label: t(`recurring.frequencies.${id}`),
            testID: `frequency-${id}`,
          }))}
          value={value.frequency}
          onChange={frequency => onChange({ ...value, frequency })}
        />
      </Field>
      {onStartChange && (
        <DateField
          label={t('recurring.start')}
          testID="schedule-start"
          value={startDate}
          onChange={onStartChange}
        />
      )}
      <DateField
        label={t('recurring.end')}
        testID="schedule-end"
        error={badEnd ? t('recurring.endsBeforeStart') : undefined}
        value={value.endDate}
        onChange={endDate => onChange({ ...value, endDate })}
        onClear={() => onChange({ ...value, endDate: null })}
      />
      {acrossCurrencies ? (
        <ListRow
          title={t('recurring.status.asks')}
          subtitle={t('recurring.autoPostHints.acrossCurrencies')}
          trailing={<Icon name="hand-left-outline" colour="muted" />}
        />
      ) : (
        <SwitchRow
          title={t('recurring.autoPost')}
          subtitle={t(
            `recurring.autoPostHints.${automatic ? 'automatic' : 'asks'}`,
          )}
          testID="schedule-auto"
          value={automatic}
          onChange={autoPost => onChange({ ...value, autoPost })}
        />
      )}
      {!badEnd && !props.idle && (
        <OutlookNotice {...props} automatic={automatic} />
      )}
    </Stack>
  );
}

function OutlookNotice({
  value,
  startDate,
  ruleId,
  postsFirst,
  automatic,
}: ScheduleFieldsProps & { automatic: boolean }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { count, first } = useOutlook({ ...value, startDate }, ruleId);

  function describe(): string {
    if (first === null) {
      return t('recurring.outlook.none');
    }
    const date = formats.day(first);
    if (count === 0) {
      return t(`recurring.outlook.${ruleId ? 'continues' : 'next'}`, { date });
    }
    if (automatic || (postsFirst && count === 1)) {
      return t('recurring.outlook.posts', { count, date });
    }
    return postsFirst
      ? t('recurring.outlook.postsFirst', { count: count - 1, date })
      : t('recurring.outlook.asks', { count, date });
  }

  return (
    <Notice
      testID="schedule-outlook"
      tone={count > 1 ? 'warning' : 'info'}
      message={describe()}
    />
  );
}
