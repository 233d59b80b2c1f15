import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, column, radius, space } from '../../theme';
import { AppText } from './AppText';
import { ConfirmHost } from './confirm';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Rise } from './Rise';
import { ToastHost } from './toast';
import { CONFINED_TEXT_SCALE } from './useTextScale';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Turn off for content that scrolls itself; it then brings its own padding. */
  scroll?: boolean;
  /** Keeps the full height, for content that grows and shrinks. */
  tall?: boolean;
  footer?: ReactNode;
  testID?: string;
  children: ReactNode;
}

/** Its children unmount under the lock, so keep typed text in the component that renders it. */
export function Sheet({
  visible,
  title,
  onClose,
  scroll = true,
  tall,
  footer,
  testID,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={onClose}
      style={[styles.window, { paddingTop: top + space.huge }]}
    >
      <Rise
        distance={120}
        testID={testID}
        style={[styles.sheet, tall && styles.tall]}
      >
        <View style={styles.header}>
          <AppText
            variant="subtitle"
            role="heading"
            maxFontSizeMultiplier={CONFINED_TEXT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            colour="muted"
            onPress={onClose}
          />
        </View>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            indicatorStyle="white"
            // So that a keyboard can scroll a sheet that has only text.
            tabIndex={0}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? (
          <Footer>{footer}</Footer>
        ) : (
          <View style={{ height: bottom }} />
        )}
      </Rise>
      <ToastHost position="top" />
      <ConfirmHost />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  window: { justifyContent: 'flex-end' },
  sheet: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.sheet,
  },
  tall: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.lg,
  },
  title: { flex: 1 },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
});
