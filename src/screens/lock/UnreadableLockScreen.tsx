import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarePage } from '../../components/ui/BarePage';
import { Button } from '../../components/ui/Button';
import { Intro } from '../../components/ui/Intro';
import { appLock } from '../../state/lock/appLock';
import { ResetAppButton } from '../reset/ResetAppButton';
import { LockLayer } from './components/LockLayer';

export function UnreadableLockScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <LockLayer>
      <BarePage>
        <Intro
          icon="warning-outline"
          colour="warning"
          title={t('lock.unreadable.title')}
          message={t('lock.unreadable.message')}
        />
        <Button
          label={t('common.retry')}
          onPress={() => appLock.load()}
          testID="lock-retry"
        />
        <ResetAppButton />
      </BarePage>
    </LockLayer>
  );
}
