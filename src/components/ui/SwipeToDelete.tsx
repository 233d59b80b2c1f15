import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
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
  /** Spread the argument on the row's button: it is a screen reader's way to delete. */
  children: (
    deleteAction: Pick<
      AccessibilityProps,
      'accessibilityActions' | 'onAccessibilityAction'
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
  const swiped = useRef(false);

  useLayoutEffect(() => {
    if (swiped.current) {
      swiped.current = false;
      swipeable.current?.reset();
    }
  }, [id]);

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={ACTION_WIDTH * 0.75}
      overshootRight={false}
      containerStyle={styles.container}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => {
        swiped.current = true;
      }}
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
  container: { borderRadius: radius.control },
  row: { backgroundColor: colours.card },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs / 2,
    backgroundColor: colours.danger,
  },
});
