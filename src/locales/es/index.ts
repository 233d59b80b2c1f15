import type { Translation } from '../translation';
import { accounts } from './accounts';
import { budgets } from './budgets';
import { categories } from './categories';
import { charts } from './charts';
import { common } from './common';
import { dashboard } from './dashboard';
import { entry } from './entry';
import { exporting } from './exporting';
import { firstRun } from './firstRun';
import { lock } from './lock';
import { navigation } from './navigation';
import { pdf } from './pdf';
import { pickers } from './pickers';
import { rates } from './rates';
import { receipts } from './receipts';
import { recurring } from './recurring';
import { reminders } from './reminders';
import { reports } from './reports';
import { restore } from './restore';
import { settings } from './settings';
import { spending } from './spending';
import { storage } from './storage';
import { transactions } from './transactions';
import { transfers } from './transfers';

export const es: Translation = {
  accounts,
  budgets,
  categories,
  charts,
  common,
  dashboard,
  entry,
  exporting,
  firstRun,
  lock,
  navigation,
  pdf,
  pickers,
  rates,
  receipts,
  recurring,
  reminders,
  reports,
  restore,
  settings,
  spending,
  storage,
  transactions,
  transfers,
};
