import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type Colour, space } from '../../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

/** Below this height, a header and the keys leave less room. */
const FULL_HEIGHT = 760;

interface IntroProps {
  icon: IconName;
  colour?: Colour;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** The centred top of a `BarePage`. It takes the room that the page's controls leave. */
export function Intro({
  icon,
  colour,
  title,
  message,
  children,
}: IntroProps): ReactElement {
  const isShort = useWindowDimensions().height < FULL_HEIGHT;
  return (
    <View style={[styles.intro, isShort && styles.short]}>
      <IconBadge icon={icon} colour={colour} size={isShort ? 48 : 64} />
      <AppText
        variant={isShort ? 'figure' : 'title'}
        role="heading"
        align="center"
      >
        {title}
      </AppText>
      {message ? (
        <AppText colour="muted" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.sm,
  },
  message: { maxWidth: 300 },
  short: { gap: space.md },
});
