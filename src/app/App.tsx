import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ConfirmHost } from '../components/ui/confirm';
import { EmptyState } from '../components/ui/EmptyState';
import { Stack } from '../components/ui/Stack';
import { ToastHost } from '../components/ui/toast';
import { DamagedStoreScreen } from '../screens/backup/DamagedStoreScreen';
import { SessionContext } from '../screens/common/session';
import { LockGate } from '../screens/lock/LockGate';
import { LedgerProvider } from '../state/LedgerProvider';
import { colours } from '../theme';
import { OpenApp } from './OpenApp';
import { useOpening } from './useOpening';

export function App(): ReactElement {
  return (
    <GestureHandlerRootView style={styles.page}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <Content />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Content(): ReactElement | null {
  const { t } = useTranslation();
  const { opening, reopen } = useOpening();
  const store = opening.status === 'open' ? opening.store : null;
  const session = useMemo(() => ({ store, reopen }), [store, reopen]);
  if (opening.status === 'opening') {
    return null;
  }
  if (opening.status === 'inOtherTab') {
    return (
      <Stack grow justify="center">
        <EmptyState
          icon="browsers-outline"
          title={t('storage.otherTab.title')}
          message={t('storage.otherTab.message')}
          testID="other-tab"
        />
      </Stack>
    );
  }
  return (
    <SessionContext value={session}>
      <LockGate>
        <>
          {opening.status === 'failed' && (
            <DamagedStoreScreen error={opening.error} />
          )}
          {opening.status === 'open' && (
            <LedgerProvider key={opening.serial} store={opening.store}>
              <OpenApp reopened={opening.serial > 1} />
            </LedgerProvider>
          )}
          <ToastHost />
          <ConfirmHost />
        </>
      </LockGate>
    </SessionContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
});
