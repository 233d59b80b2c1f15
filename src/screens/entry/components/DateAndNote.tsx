import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DateField } from '../../../components/forms/DateField';
import { TextField } from '../../../components/forms/TextField';
import { Row } from '../../../components/ui/Row';
import { addToDay } from '../../../ledger/calendar';
import { MAX_LENGTH, transactionSchema } from '../../../ledger/schema';
import { useToday } from '../../../state/useToday';
import { useFieldRules } from '../../common/useFieldRules';
import type { SectionProps } from './sectionProps';

/** What a date needs at the normal text size. */
const COLUMN_WIDTH = 160;
/** A note that fits beside the date. */
const SHORT_NOTE = /^.{0,18}$/;

export function DateAndNote({
  values: { type, date, note },
  onChange,
}: Pick<SectionProps, 'values' | 'onChange'>): ReactElement {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const basis = { flexBasis: COLUMN_WIDTH * useWindowDimensions().fontScale };
  // Decided once, so that the field does not move while it is typed in.
  const [long] = useState(() => !SHORT_NOTE.test(note));
  // A transfer has the most to fit on one screen.
  const sideBySide = type === 'transfer' && !long;
  const tooLong = rules.check(transactionSchema.shape.note, note.trim());
  const today = useToday();
  const shortcut = {
    label: t(date === today ? 'common.yesterday' : 'common.today'),
    onPress: () =>
      onChange({ date: date === today ? addToDay(today, -1) : today }),
    testID: 'date-shortcut',
  };
  return (
    <Row wrap align="flex-start">
      <View style={[styles.column, basis]}>
        <DateField
          label={t('common.date')}
          testID="entry-date"
          action={sideBySide ? undefined : shortcut}
          value={date}
          onChange={day => onChange({ date: day })}
        />
      </View>
      <View style={[styles.column, sideBySide ? basis : styles.wide]}>
        <TextField
          label={t('common.note')}
          placeholder={t('entry.optional')}
          testID="note"
          multiline={long}
          error={tooLong && t('entry.noteTooLong', { max: MAX_LENGTH.note })}
          value={note}
          onChange={text => onChange({ note: text })}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1 },
  wide: { flexBasis: '100%' },
});
