import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import type { Action } from '../ui/action';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { TextLink } from '../ui/TextLink';
import { useTextRoom } from '../ui/useTextScale';
import { FieldError } from './FieldError';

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
  const room = useTextRoom(72);
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <AppText variant="label" colour="muted" style={room}>
          {label}
        </AppText>
        {action && <TextLink {...action} />}
      </View>
      {children}
      <FieldError error={error} testID={testID} />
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
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    zIndex: 1,
  },
});
