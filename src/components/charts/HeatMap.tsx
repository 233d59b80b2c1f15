import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addToDay, type Day, monthOf } from '../../ledger/calendar';
import { colours, radius, space, tint } from '../../theme';
import { useFormats } from '../format/useFormats';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { firstWeekdayOf, heatLevel, weeksOf } from './heatLayout';
import { ReadingList } from './ReadingList';

interface HeatDay {
  day: Day;
  /** In minor units. */
  value: number;
}

interface HeatMapProps {
  label: string;
  /** Consecutive, oldest first. */
  days: readonly HeatDay[];
  currency: string;
  colour?: 'expense' | 'income';
  today: Day;
  onPress: (day: Day) => void;
  testID: string;
}

const A_SUNDAY = '2023-01-01';
// White keeps its contrast on all but the strongest, which takes dark text.
const STRENGTHS = [0.18, 0.36, 0.56, 1];

export function HeatMap({
  label,
  days,
  currency,
  colour = 'expense',
  today,
  onPress,
  testID,
}: HeatMapProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const firstWeekday = firstWeekdayOf(formats.locale);
  const values = days.map(({ value }) => value);
  const fills = [colours.raised, ...STRENGTHS.map(part => tint(colour, part))];

  const readings = days.map(({ day, value }) => ({
    id: day,
    title: formats.dayLong(day),
    figures: [
      {
        label: t('common.total'),
        colour,
        value: formats.money(value, currency),
      },
    ],
  }));
  const straddles = new Set(days.map(({ day }) => monthOf(day))).size > 1;

  function cell({ day, value }: HeatDay): ReactElement {
    const level = heatLevel(value, values);
    const isAhead = day > today && level === 0;
    const strongInk = level === STRENGTHS.length ? 'onAccent' : 'text';
    const ink = level === 0 ? 'muted' : strongInk;
    const opensMonth = day === days[0]?.day || day.endsWith('-01');
    return (
      <Touchable
        key={day}
        label={t('charts.figure', {
          label: formats.dayLong(day),
          value: formats.money(value, currency),
        })}
        testID={`${testID}-${day}`}
        onPress={() => onPress(day)}
        style={styles.cell}
      >
        <View
          style={[
            styles.day,
            isAhead ? styles.ahead : { backgroundColor: fills[level] },
            day === today && styles.today,
          ]}
        >
          {straddles && opensMonth && (
            <AppText variant="caption" colour={ink} maxFontSizeMultiplier={1.2}>
              {formats.monthShort(monthOf(day))}
            </AppText>
          )}
          <AppText variant="label" colour={ink} maxFontSizeMultiplier={1.5}>
            {formats.number(Number(day.slice(8)))}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={label} testID={testID}>
      <View aria-hidden style={styles.week}>
        {Array.from({ length: 7 }, (_, place) => (
          <AppText
            key={place}
            variant="caption"
            colour="muted"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.cell}
          >
            {formats.weekdayShort(addToDay(A_SUNDAY, firstWeekday + place))}
          </AppText>
        ))}
      </View>
      {weeksOf(days, firstWeekday).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, place) =>
            day ? cell(day) : <View key={place} style={styles.cell} />,
          )}
        </View>
      ))}
      <Row wrap justify="space-between" style={styles.foot}>
        <ReadingList {...{ label, readings, onPress, testID }} />
        <Row aria-hidden gap="xs">
          <AppText variant="caption" colour="muted">
            {t('charts.less')}
          </AppText>
          {fills.map(fill => (
            <View
              key={fill}
              style={[styles.swatch, { backgroundColor: fill }]}
            />
          ))}
          <AppText variant="caption" colour="muted">
            {t('charts.more')}
          </AppText>
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  // Seven full targets do not fit the card of a narrow phone; the list has them.
  cell: { flex: 1, minWidth: 0, padding: 2 },
  day: {
    flexGrow: 1,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
  ahead: { borderWidth: 1, borderColor: colours.raised },
  today: { borderWidth: 2, borderColor: colours.text },
  foot: { marginTop: space.md },
  swatch: { width: 14, height: 14, borderRadius: space.xs },
});
