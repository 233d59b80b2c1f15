import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colours, radius, space } from '../../theme';
import type { Action } from './action';
import { AppText } from './AppText';
import { TextLink } from './TextLink';
import { TitleRow } from './TitleRow';

interface CardProps {
  title?: string;
  subtitle?: string;
  action?: Action;
  /** For `ListRow`s and `SwitchRow`s, which bring their own spacing. */
  list?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function Card({
  title,
  subtitle,
  action,
  list,
  style,
  testID,
  children,
}: CardProps): ReactElement {
  return (
    <View testID={testID} style={[styles.card, list && styles.list, style]}>
      {title !== undefined && (
        <View style={list && styles.listHeading}>
          <TitleRow title={title}>
            {action && <TextLink {...action} />}
          </TitleRow>
          {subtitle ? (
            <AppText variant="detail" colour="muted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  list: { gap: 0, paddingVertical: space.xs },

  listHeading: { paddingTop: space.md, paddingBottom: space.xs },
});
