import type { ReactElement, ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';
import { type Colour, colours, radius, space } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useIsLargeText, useTextRoom } from './useTextScale';

interface ListRowProps extends Pick<
  PressableProps,
  | 'role'
  | 'aria-checked'
  | 'disabled'
  | 'onLongPress'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
  | 'testID'
> {
  title: string;
  titleColour?: Colour;
  subtitle?: string;
  leading?: ReactNode;
  /** An amount or a setting's choice. The title gives way to it. */
  value?: string;
  valueColour?: Colour;
  valueDetail?: string;
  /** Tells a screen reader what the detail is. */
  valueDetailLabel?: string;
  valueTestID?: string;
  /** Not for buttons: they cannot sit inside a row that is tappable. */
  trailing?: ReactNode;
  chevron?: boolean;
  /** Draws the row as a card of its own. */
  card?: boolean;
  /** For a screen reader, where the row's texts do not say it all. */
  label?: string;
  onPress?: () => void;
  /** Shown under the texts, such as a progress bar. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColour,
  subtitle,
  leading,
  value,
  valueColour,
  valueDetail,
  valueDetailLabel = valueDetail,
  valueTestID,
  trailing,
  chevron,
  card,
  label,
  children,
  ...pressable
}: ListRowProps): ReactElement {
  const room = useTextRoom(96);
  // Large text puts the value under the texts, and takes the room of ornaments.
  const stacked = useIsLargeText();
  const side = stacked ? 'left' : 'right';
  // Only a row that has a value to keep in view shortens its texts.
  const lines = value === undefined ? undefined : 3;
  const content = (
    <>
      {!(stacked && trailing) && leading}
      <View style={styles.body}>
        <View style={styles.line}>
          <View style={stacked ? styles.stack : styles.content}>
            <View style={!stacked && room}>
              <AppText
                variant="strong"
                colour={pressable.disabled ? 'muted' : titleColour}
                numberOfLines={lines}
              >
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="detail" colour="muted" numberOfLines={lines}>
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            {value !== undefined && (
              <View style={styles.values}>
                <AppText
                  variant="strong"
                  colour={valueColour}
                  align={side}
                  testID={valueTestID}
                >
                  {value}
                </AppText>
                {valueDetail ? (
                  <AppText variant="detail" colour="muted" align={side}>
                    {valueDetail}
                  </AppText>
                ) : null}
              </View>
            )}
          </View>
          {trailing}
          {chevron && !stacked && (
            <Icon name="chevron-forward" size={18} colour="muted" />
          )}
        </View>
        {children}
      </View>
    </>
  );
  const style = [styles.row, card && styles.card];
  if (!pressable.onPress) {
    return (
      <View accessible testID={pressable.testID} style={style}>
        {content}
      </View>
    );
  }
  const texts = [title, subtitle, value, valueDetailLabel].filter(Boolean);
  return (
    <Touchable {...pressable} label={label ?? texts.join(', ')} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    // A disabled row stays readable, since its subtitle says why.
    opacity: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm + 2,
  },
  card: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colours.card,
  },
  body: { flex: 1, gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // A value too wide to leave the texts their room moves under them.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  stack: { flex: 1 },
  values: { maxWidth: '100%' },
});
