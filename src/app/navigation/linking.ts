import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import {
  type StackRoutes,
  type ViewScope,
  viewScopeSchema,
} from '../../screens/common/routes';

function parseScope(text: string): ViewScope | undefined {
  try {
    return viewScopeSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

const scoped = {
  parse: { scope: parseScope },
  stringify: {
    // Search text stays out of the browser's history.
    scope: (scope: ViewScope): string =>
      JSON.stringify({ ...scope, text: undefined }),
  },
};

/** The browser's addresses. On a phone no link opens the app. */
export const linking: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Dashboard: '',
          Transactions: { path: 'transactions', ...scoped },
          Reports: { path: 'reports', ...scoped },
          Settings: 'settings',
        },
      },
      Transaction: 'transaction/:id',
      Transfer: 'transfer/:id',
      TransferRoute: {
        path: 'transfers/:fromAccountId/:toAccountId',
        ...scoped,
      },
      Accounts: 'accounts',
      Account: 'accounts/:id',
      Budgets: 'budgets',
      Categories: 'categories',
      Rates: 'rates',
      Rate: 'rates/edit',
      Spending: { path: 'spending', ...scoped },
      Category: { path: 'spending/category/:id', ...scoped },
      SpendingEntries: { path: 'spending/entries', ...scoped },
      Recurring: 'recurring',
      Rule: 'recurring/:id',
      Export: { path: 'export', ...scoped },
      Pin: 'settings/pin',
    },
  },
};
