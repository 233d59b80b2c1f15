import type {
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import * as z from 'zod';
import { type Day, isDay, type Month } from '../../ledger/calendar';
import type { EntryType } from '../../ledger/entries';
import type { CategoryKind } from '../../ledger/schema';

const day = z.string().refine(isDay);
const month = z.string().refine(text => isDay(`${text}-01`));

/** What one screen was showing, for the next to open with. In a browser it travels in the address. */
export const viewScopeSchema = z.object({
  period: z
    .union([
      z.object({ kind: z.enum(['month', 'quarter', 'year']), month }),
      z.object({ kind: z.literal('custom'), from: day, to: day }),
    ])
    .optional(),
  allTime: z.boolean().optional(),
  accountIds: z.array(z.string()).optional(),
  categoryIds: z.array(z.string()).optional(),
  types: z.array(z.enum(['expense', 'income', 'transfer'])).optional(),
  /** The list's search, for an export of what it found. */
  text: z.string().optional(),
});

export type ViewScope = z.infer<typeof viewScopeSchema>;

/** The id in the address of a record that does not exist yet. */
export const NEW = 'new';

interface Scoped {
  scope?: ViewScope;
}

interface EntryParams {
  id: string;
  /** These fill in a new entry. */
  kind?: CategoryKind;
  accountId?: string;
  toAccountId?: string;
  copyOf?: string;
}

export type TabRoutes = {
  Dashboard: undefined;
  Transactions: Scoped | undefined;
  Reports: (Scoped & { view?: string }) | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Transaction: EntryParams;
  Transfer: EntryParams;
  TransferRoute: Scoped & { fromAccountId: string; toAccountId: string };
  Accounts: undefined;
  Account: { id: string };
  Budgets: { month?: Month } | undefined;
  Categories: undefined;
  Rates: undefined;
  Rate: { currency?: string; base?: string } | undefined;
  Spending: Scoped | undefined;
  Category: Scoped & { id: string };
  /** A column goes by its first day. With neither it nor a day, the whole period. */
  SpendingEntries: (Scoped & { column?: Day; day?: Day }) | undefined;
  Recurring: undefined;
  Rule: { id: string; kind?: EntryType };
  Export: (Scoped & { format?: 'csv' | 'pdf' | 'json' }) | undefined;
  Pin: { task?: 'change' | 'disable' | 'recovery' } | undefined;
};

type Routes = StackRoutes & TabRoutes;

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}

export function useParams<Name extends keyof Routes>(): RouteProp<
  Routes,
  Name
>['params'] {
  return useRoute<RouteProp<Routes, Name>>().params;
}
