import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import type { Action } from '../ui/action';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { TextLink } from '../ui/TextLink';
import { useAnnouncement } from '../ui/useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Takes the place of the hint. */
  error?: string;
  /** A link at the end of the label's line. */
  action?: Action & { icon?: IconName };
  /** The error's is this with `-error` after it. */
  testID?: string;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  action,
  testID,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <AppText variant="label" colour="muted" style={styles.text}>
          {label}
        </AppText>
        {action && <TextLink {...action} />}
      </View>
      {children}
      {error ? (
        <View style={styles.error}>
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
      ) : null}
      {hint && !error ? (
        <AppText variant="detail" colour="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs + 2 },
  // Above the control, which the link's target reaches over.
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    zIndex: 1,
  },
  error: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  text: { flex: 1 },
});
