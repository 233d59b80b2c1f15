import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { useLock } from '../../state/lock/appLock';
import { useAppNavigation } from '../common/routes';
import { BiometricsRow } from './components/BiometricsRow';
import { DelayRow } from './components/DelayRow';

const TASKS = ['change', 'recovery', 'disable'] as const;

export function LockSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasPin } = useLock();
  return (
    <Card list title={t('lock.settings.title')}>
      {hasPin ? (
        <>
          <BiometricsRow />
          <DelayRow />
          {TASKS.map(task => (
            <ListRow
              key={task}
              chevron
              title={t(`lock.settings.${task}`)}
              onPress={() => navigation.navigate('Pin', { task })}
              testID={`pin-${task}`}
            />
          ))}
        </>
      ) : (
        <ListRow
          chevron
          title={t('lock.settings.set')}
          subtitle={t('lock.settings.setHint')}
          onPress={() => navigation.navigate('Pin')}
          testID="pin-set"
        />
      )}
    </Card>
  );
}
