import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLiveText } from '../../../components/ui/useAnnouncement';
import { SHORTEST_PIN } from '../../../state/lock/pin';
import { colours, radius, space } from '../../../theme';

/** Starts at the shortest length, so that it does not give the PIN's own away. */
export function PinDots({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const label = t('lock.pad.entered', { count });
  useLiveText(label);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      aria-live="polite"
      style={styles.dots}
    >
      {Array.from({ length: Math.max(count, SHORTEST_PIN) }, (_, place) => (
        <View
          key={place}
          style={[styles.dot, place < count && styles.filled]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: space.lg, paddingTop: space.xs },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colours.outline,
  },
  filled: { borderColor: colours.accent, backgroundColor: colours.accent },
});
