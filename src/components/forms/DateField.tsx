import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {
  type ReactElement,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { ALL_TIME, dayOf, noonOf } from '../../ledger/calendar';
import { colours } from '../../theme';
import { useFormats } from '../format/useFormats';
import { Button } from '../ui/Button';
import { CoveredContext } from '../ui/CoveredContext';
import { Sheet } from '../ui/Sheet';
import { type DateFieldProps, useDateAction } from './dateFieldProps';
import { PickerField } from './PickerField';

const LIMITS = {
  minimumDate: noonOf(ALL_TIME.from),
  maximumDate: noonOf(ALL_TIME.to),
};

export function DateField(props: DateFieldProps): ReactElement {
  const { label, hint, error, testID, value, onChange, onClear } = props;
  const { t } = useTranslation();
  const formats = useFormats();
  const covered = useContext(CoveredContext);
  const action = useDateAction(props);
  // The day that the open calendar is on; null while it is closed.
  const [draft, setDraft] = useState<Date | null>(null);

  function close(): void {
    setDraft(null);
  }

  function choose(date: Date): void {
    close();
    onChange(dayOf(date));
  }

  return (
    <>
      <PickerField
        {...{ label, hint, error, action, testID }}
        value={value ? formats.day(value) : undefined}
        placeholder={onClear && t('common.none')}
        icon="calendar-outline"
        onPress={() => setDraft(noonOf(value ?? dayOf(new Date())))}
      />
      {draft && !covered && Platform.OS === 'android' && (
        <AndroidCalendar day={draft} onChoose={choose} onClose={close} />
      )}
      {/* The iOS calendar also reports a turn of its month wheel, so it needs Done. */}
      {draft && Platform.OS === 'ios' && (
        <Sheet
          visible
          title={label}
          onClose={close}
          footer={
            <Button label={t('common.done')} onPress={() => choose(draft)} />
          }
        >
          <DateTimePicker
            {...LIMITS}
            value={draft}
            display="inline"
            themeVariant="dark"
            accentColor={colours.accent}
            locale={formats.locale}
            onValueChange={(_, date) => setDraft(date)}
            style={styles.calendar}
          />
        </Sheet>
      )}
    </>
  );
}

interface AndroidCalendarProps {
  day: Date;
  onChoose: (day: Date) => void;
  onClose: () => void;
}

/** Opens the dialog once. The library's component would put it back to `day` at every render. */
function AndroidCalendar({
  day,
  onChoose,
  onClose,
}: AndroidCalendarProps): null {
  const choose = useEffectEvent(onChoose);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...LIMITS,
      value: day,
      onValueChange: (_, date) => choose(date),
      onDismiss: () => close(),
    });
    // In the background Android refuses; the dialog then stays, under the lock.
    return () => void DateTimePickerAndroid.dismiss('date').catch(() => false);
  }, [day]);
  return null;
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
