import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../../components/format/useFormats';
import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import { addMonths } from '../../../ledger/calendar';
import { useCurrentMonth } from '../../../state/useToday';
import { colours, radius, space } from '../../../theme';
import { type MonthChoice, MonthStepper } from '../../common/MonthStepper';

const NEIGHBOURS = [-2, -1, 0, 1, 2];

export function MonthCard({ month, onChange }: MonthChoice): ReactElement {
  const formats = useFormats();
  const current = useCurrentMonth();
  return (
    <View style={styles.card}>
      <MonthStepper month={month} onChange={onChange} />
      <View style={styles.strip}>
        {NEIGHBOURS.map(offset => {
          const neighbour = addMonths(month, offset);
          return (
            <Touchable
              key={offset}
              label={formats.month(neighbour)}
              onPress={() => onChange(neighbour)}
              style={styles.target}
            >
              <View
                style={[
                  styles.pill,
                  neighbour === current && styles.current,
                  offset === 0 && styles.chosen,
                ]}
              >
                <AppText
                  variant="label"
                  colour={offset === 0 ? 'onAccent' : 'muted'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                >
                  {formats.monthShort(neighbour)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingBottom: space.xs,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  strip: {
    flexDirection: 'row',
    gap: space.xs,
    marginTop: -space.xs,
    paddingHorizontal: space.md,
  },
  target: { flex: 1, justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.round,
  },
  current: { borderColor: colours.accent },
  chosen: { backgroundColor: colours.accent },
});
