import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import type { Action } from './action';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  testID?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  testID,
}: EmptyStateProps): ReactElement {
  return (
    <View testID={testID} style={styles.empty}>
      <IconBadge icon={icon} colour="muted" size={64} />
      <View style={styles.texts}>
        <AppText variant="subtitle" role="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText variant="detail" colour="muted" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} variant="outline" />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.section,
  },
  texts: { gap: space.xs, maxWidth: 320 },
});
