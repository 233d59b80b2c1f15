import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import type { IconName } from '../../../components/ui/Icon';
import { IconBadge } from '../../../components/ui/IconBadge';
import { type Colour, space } from '../../../theme';
import { useIsShort } from '../hooks/useIsShort';

interface IntroProps {
  icon: IconName;
  colour?: Colour;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** The centred top of a lock page. It takes the room that the page's controls leave. */
export function Intro({
  icon,
  colour,
  title,
  message,
  children,
}: IntroProps): ReactElement {
  const isShort = useIsShort();
  return (
    <View style={[styles.intro, isShort && styles.short]}>
      {!isShort && <IconBadge icon={icon} colour={colour} size={64} />}
      <AppText
        variant={isShort ? 'figure' : 'title'}
        role="heading"
        align="center"
      >
        {title}
      </AppText>
      {message ? (
        <AppText colour="muted" align="center">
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
  },
  short: { gap: space.md },
});
