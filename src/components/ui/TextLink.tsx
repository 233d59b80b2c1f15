import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Colour, space } from '../../theme';
import type { Action } from './action';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TextLinkProps extends Action {
  icon?: IconName;
  colour?: Colour;
}

/** Lays out as one line of text, though its target is full size. */
export function TextLink({
  icon,
  colour = 'accent',
  ...action
}: TextLinkProps): ReactElement {
  return (
    <Touchable {...action} style={styles.link}>
      {icon && <Icon name={icon} colour={colour} size={18} />}
      <AppText variant="label" colour={colour} style={styles.label}>
        {action.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginVertical: -space.md,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
