import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import type { Action } from './action';
import { AppText } from './AppText';
import { TextLink } from './TextLink';

interface SectionTitleProps {
  title: string;
  /** A total or a count, at the right. */
  detail?: string;
  action?: Action;
}

export function SectionTitle({
  title,
  detail,
  action,
}: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="label" colour="muted">
          {detail}
        </AppText>
      ) : null}
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.sm,
    paddingHorizontal: space.xs,
  },
  title: { flex: 1 },
});
