import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { NEW } from '../../screens/common/routes';
import {
  accentGradient,
  colours,
  column,
  radius,
  space,
  tint,
} from '../../theme';

const ICONS = {
  Dashboard: 'grid-outline',
  Transactions: 'list-outline',
  Reports: 'analytics-outline',
  Settings: 'settings-outline',
} as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();

  function renderTab(name: keyof typeof ICONS): ReactElement {
    const active = state.routes[state.index]?.name === name;
    const colour = active ? 'accent' : 'muted';
    return (
      <Touchable
        label={t(`navigation.${name}`)}
        aria-current={active ? 'page' : undefined}
        accessibilityState={{ selected: active }}
        testID={`tab-${name.toLowerCase()}`}
        onPress={() => navigation.navigate(name, undefined, { merge: true })}
        style={styles.tab}
      >
        <View style={[styles.backing, active && styles.active]}>
          <Icon name={ICONS[name]} size={22} colour={colour} />
        </View>
        <AppText
          variant="caption"
          colour={colour}
          numberOfLines={1}
          // As in the system's tab bars: five places leave no room to grow.
          maxFontSizeMultiplier={1}
        >
          {t(`navigation.${name}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View
      role="navigation"
      style={[
        styles.frame,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.bar} />
      <View style={[styles.tabs, { paddingBottom: insets.bottom }]}>
        <View style={styles.half}>
          {renderTab('Dashboard')}
          {renderTab('Transactions')}
        </View>
        <Touchable
          label={t('navigation.add')}
          testID="tab-add"
          onPress={() => navigation.navigate('Transaction', { id: NEW })}
          style={styles.notch}
        >
          <LinearGradient
            colors={accentGradient}
            start={{ x: 0, y: 1 }}
            end={{ x: 1, y: 0 }}
            style={styles.add}
          >
            <Icon name="add" size={32} colour="onAccent" />
          </LinearGradient>
        </Touchable>
        <View style={styles.half}>
          {renderTab('Reports')}
          {renderTab('Settings')}
        </View>
      </View>
    </View>
  );
}

// Android takes no touch outside a view, so the frame reaches up over the page to hold the raised button.
const RAISE = 22;
const NOTCH = 64;

const styles = StyleSheet.create({
  frame: { marginTop: -RAISE, pointerEvents: 'box-none' },
  bar: {
    position: 'absolute',
    top: RAISE,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: radius.tabBar,
    borderTopRightRadius: radius.tabBar,
    backgroundColor: colours.card,
  },
  tabs: {
    ...column,
    flexDirection: 'row',
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  half: { flex: 1, flexDirection: 'row', marginTop: RAISE },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
  },
  backing: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  active: { backgroundColor: tint(colours.accent) },
  notch: {
    width: NOTCH,
    height: NOTCH,
    padding: 6,
    borderRadius: NOTCH / 2,
    backgroundColor: colours.page,
  },
  add: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: NOTCH / 2,
  },
});
