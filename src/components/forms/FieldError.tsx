import { type ReactElement, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { useAnnouncement } from '../ui/useAnnouncement';
import { RevealContext } from '../ui/useReveal';

interface FieldErrorProps {
  error: string | undefined;
  /** The field's own; the error's is this with `-error` after it. */
  testID: string | undefined;
}

export function FieldError({
  error,
  testID,
}: FieldErrorProps): ReactElement | null {
  const view = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useAnnouncement(error);
  useEffect(() => {
    if (error && view.current) {
      reveal?.(view.current);
    }
  }, [error, reveal]);
  return error ? (
    <View ref={view} collapsable={false} style={styles.error}>
      <Icon name="alert-circle" size={16} colour="danger" />
      <AppText
        variant="detail"
        colour="danger"
        role="alert"
        testID={testID && `${testID}-error`}
        style={styles.text}
      >
        {error}
      </AppText>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  text: { flex: 1 },
});
