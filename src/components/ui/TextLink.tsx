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
  /** The side that it keeps to when its text is narrower than its target. */
  side?: 'start' | 'end';
}

/** Lays out as one line of text, though its target is full size. */
export function TextLink({
  icon,
  colour = 'accent',
  side = 'end',
  ...action
}: TextLinkProps): ReactElement {
  return (
    <Touchable
      {...action}
      style={[styles.link, side === 'end' && styles.atEnd]}
    >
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
    paddingVertical: space.md,

    maxWidth: '100%',
  },
  atEnd: { justifyContent: 'flex-end' },
  label: { flexShrink: 1 },
});
