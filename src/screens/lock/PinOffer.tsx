import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useLedgerPart } from '../../state/LedgerProvider';
import { useLock } from '../../state/lock/appLock';
import { useAppNavigation } from '../common/routes';
import { useQuickSave } from '../common/useQuickSave';

/** For a first run that restored a backup, and so never came to the PIN step. */
export function PinOffer(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { save } = useQuickSave();
  const { hasPin } = useLock();
  const isOffered = useLedgerPart(ledger => ledger.device.offerPin);
  if (!isOffered || hasPin) {
    return null;
  }
  const withdraw = (): void => void save({ device: { offerPin: false } });
  return (
    <Notice
      testID="pin-offer"
      title={t('lock.offer.title')}
      message={t('lock.offer.message')}
      actions={[
        {
          label: t('lock.settings.set'),
          testID: 'pin-offer-accept',
          onPress: () => {
            withdraw();
            navigation.navigate('Pin');
          },
        },
        {
          label: t('lock.offer.decline'),
          testID: 'pin-offer-decline',
          onPress: withdraw,
        },
      ]}
    />
  );
}
