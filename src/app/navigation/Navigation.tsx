import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountScreen } from '../../screens/accounts/AccountScreen';
import { AccountsScreen } from '../../screens/accounts/AccountsScreen';
import { BudgetsScreen } from '../../screens/budgets/BudgetsScreen';
import { CategoriesScreen } from '../../screens/categories/CategoriesScreen';
import type { StackRoutes, TabRoutes } from '../../screens/common/routes';
import { DashboardScreen } from '../../screens/dashboard/DashboardScreen';
import { EntryScreen } from '../../screens/entry/EntryScreen';
import { ExportScreen } from '../../screens/export/ExportScreen';
import { PinScreen } from '../../screens/lock/PinScreen';
import { RateScreen } from '../../screens/rates/RateScreen';
import { RatesScreen } from '../../screens/rates/RatesScreen';
import { RecurringScreen } from '../../screens/recurring/RecurringScreen';
import { RuleScreen } from '../../screens/recurring/RuleScreen';
import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { CategoryScreen } from '../../screens/spending/CategoryScreen';
import { SpendingEntriesScreen } from '../../screens/spending/SpendingEntriesScreen';
import { SpendingScreen } from '../../screens/spending/SpendingScreen';
import { TransactionsScreen } from '../../screens/transactions/TransactionsScreen';
import { TransferRouteScreen } from '../../screens/transfers/TransferRouteScreen';
import { colours } from '../../theme';
import { linking } from './linking';
import { stackLayout, tabLayout } from './screenLayouts';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const theme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colours.accent,
    background: colours.page,
    card: colours.card,
  },
};

const screenOptions = { headerShown: false };
const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={tabLayout}
      screenOptions={screenOptions}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Transactions" component={TransactionsScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const DASHBOARD = { routes: [{ name: 'Tabs' }] };

/** With `atDashboard` it ignores the browser's address, which may be left from before a reset. */
export function Navigation({
  atDashboard,
}: {
  atDashboard: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={atDashboard ? DASHBOARD : undefined}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenLayout={stackLayout} screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Transaction" component={EntryScreen} />
        <Stack.Screen name="Transfer" component={EntryScreen} />
        <Stack.Screen name="TransferRoute" component={TransferRouteScreen} />
        <Stack.Screen name="Accounts" component={AccountsScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Budgets" component={BudgetsScreen} />
        <Stack.Screen name="Categories" component={CategoriesScreen} />
        <Stack.Screen name="Rates" component={RatesScreen} />
        <Stack.Screen name="Rate" component={RateScreen} />
        <Stack.Screen name="Spending" component={SpendingScreen} />
        <Stack.Screen name="Category" component={CategoryScreen} />
        <Stack.Screen
          name="SpendingEntries"
          component={SpendingEntriesScreen}
        />
        <Stack.Screen name="Recurring" component={RecurringScreen} />
        <Stack.Screen name="Rule" component={RuleScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Pin" component={PinScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
