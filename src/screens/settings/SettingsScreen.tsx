import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconBadge } from '../../components/ui/IconBadge';
import { ListRow } from '../../components/ui/ListRow';
import { TabScreen } from '../../components/ui/TabScreen';
import { useAppNavigation } from '../common/routes';
import { LockSettings } from '../lock/LockSettings';
import { ReminderSettings } from '../recurring/ReminderSettings';
import { ResetAppButton } from '../reset/ResetAppButton';
import { PreferencesCard } from './PreferencesCard';

const PLACES = [
  { route: 'Accounts', icon: 'wallet-outline', colour: 'transfer' },
  { route: 'Budgets', icon: 'pie-chart-outline', colour: 'budget' },
  { route: 'Categories', icon: 'pricetags-outline', colour: 'warning' },
  { route: 'Recurring', icon: 'repeat-outline', colour: 'expense' },
  { route: 'Export', icon: 'download-outline', colour: 'accent' },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <TabScreen title={t('navigation.Settings')}>
      <Card list>
        {PLACES.map(({ route, icon, colour }) => (
          <ListRow
            key={route}
            title={t(`settings.places.${route}`)}
            leading={<IconBadge icon={icon} colour={colour} size={32} />}
            chevron
            onPress={() => navigate(route)}
            testID={`settings-${route.toLowerCase()}`}
          />
        ))}
      </Card>
      <PreferencesCard />
      <LockSettings />
      <ReminderSettings />
      <ResetAppButton />
      <AppText variant="detail" colour="muted" align="center">
        {t('settings.privacy')}
      </AppText>
    </TabScreen>
  );
}
