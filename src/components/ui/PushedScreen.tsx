import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  accentGradient,
  colours,
  column,
  space,
  TOUCH_TARGET,
} from '../../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { AppText } from './AppText';
import { Footer } from './Footer';
import { type IconAction, IconButton } from './IconButton';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { CONFINED_TEXT_SCALE } from './useTextScale';

interface PushedScreenProps extends ScreenBodyProps {
  title: string;
  subtitle?: string;
  /** Replaces going back in the navigator, and is needed outside one. */
  onBack?: () => void;
  action?: IconAction;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  testID?: string;
}

export function PushedScreen({
  title,
  subtitle,
  onBack,
  action,
  footer,
  testID,
  ...body
}: PushedScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const goBack = onBack ?? navigation?.goBack;
  const homeBar = footer ? 0 : bottom;
  return (
    <AboveKeyboard
      testID={testID}
      style={[styles.screen, { paddingLeft: left, paddingRight: right }]}
    >
      <LinearGradient
        colors={accentGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
      >
        {/* A margin here, since iOS leaves the gradient's own padding unpainted. */}
        <View style={[styles.header, { marginTop: top }]}>
          <View style={styles.side}>
            {goBack && (
              <IconButton
                icon="chevron-back"
                label={t('common.back')}
                colour="onAccent"
                size={28}
                onPress={() => goBack()}
                testID="back"
              />
            )}
          </View>
          <View style={styles.titles}>
            <AppText
              variant="figure"
              role="heading"
              colour="onAccent"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={CONFINED_TEXT_SCALE}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                maxFontSizeMultiplier={CONFINED_TEXT_SCALE}
                variant="label"
                colour="onAccent"
                align="center"
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <View style={styles.side}>
            {action && <IconButton {...action} colour="onAccent" />}
          </View>
        </View>
      </LinearGradient>
      <ScreenBody
        {...body}
        paddingTop={space.lg}
        paddingBottom={space.xxl + homeBar}
      />
      {footer ? <Footer>{footer}</Footer> : null}
      {body.scroll === false && <View style={{ height: homeBar }} />}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colours.page },
  header: {
    ...column,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
  },
  side: { width: TOUCH_TARGET },
  titles: { flex: 1 },
});
