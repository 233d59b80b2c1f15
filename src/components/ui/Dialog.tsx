import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Colour, colours, radius, space } from '../../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Overlay } from './Overlay';
import { Rise } from './Rise';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  colour?: Colour;
  onClose: () => void;
  /** Any fields, then the buttons. They are stacked. */
  children: ReactNode;
}

export function Dialog({
  visible,
  title,
  message,
  icon,
  colour,
  onClose,
  children,
}: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const margins = {
    marginTop: top + space.lg,
    marginBottom: bottom + space.lg,
  };
  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={onClose}
      style={styles.window}
    >
      <Rise distance={space.lg} style={[styles.dialog, margins]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.texts}>
            {icon && <IconBadge icon={icon} colour={colour} size={56} />}
            <AppText variant="subtitle" role="heading" align="center">
              {title}
            </AppText>
            {message ? (
              <AppText variant="detail" colour="muted" align="center">
                {message}
              </AppText>
            ) : null}
          </View>
          {children}
        </ScrollView>
      </Rise>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  window: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    flexShrink: 1,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  content: { gap: space.sm, padding: space.xxl },
  texts: { alignItems: 'center', gap: space.sm, marginBottom: space.md },
});
