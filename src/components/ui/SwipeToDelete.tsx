import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colours, radius, space } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface SwipeToDeleteProps {
  /** The record in the row. A list reuses rows, and a new record starts closed. */
  id: string;
  onDelete: () => void;
  /** Spread the argument on the row's button: it holds a screen reader's way to delete. */
  children: (
    rowProps: Pick<
      PressableProps,
      'disabled' | 'accessibilityActions' | 'onAccessibilityAction'
    >,
  ) => ReactElement;
}

const ACTION_WIDTH = 104;

export function SwipeToDelete({
  id,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);

  useLayoutEffect(() => {
    if (swipedId === null || swipedId === id) {
      return;
    }
    swipeable.current?.reset();
    // The row is reused before the drag's click arrives, which must not open the new record.
    const timer = setTimeout(() => setSwipedId(null));
    return () => clearTimeout(timer);
  }, [id, swipedId]);

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={ACTION_WIDTH * 0.75}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => setSwipedId(id)}
      onSwipeableClose={() => setSwipedId(null)}
      onSwipeableWillOpen={() => {
        // Closes again, since the row stays if the save fails.
        swipeable.current?.close();
        onDelete();
      }}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash-outline" colour="onAccent" />
          <AppText variant="caption" colour="onAccent">
            {t('common.delete')}
          </AppText>
        </View>
      )}
    >
      {children({
        // A browser would take the end of the drag for a click.
        disabled: swipedId !== null,
        accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
        onAccessibilityAction: ({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') {
            onDelete();
          }
        },
      })}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.control, backgroundColor: colours.card },
  action: {
    width: ACTION_WIDTH,
    // Keeps its edge from showing around the row's corners.
    margin: 1,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs / 2,
    backgroundColor: colours.danger,
  },
});
