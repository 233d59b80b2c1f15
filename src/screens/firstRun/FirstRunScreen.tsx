import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/forms/SelectField';
import { Button } from '../../components/ui/Button';
import { isCurrency } from '../../ledger/currencies';
import { readDeviceLocale } from '../../services/deviceLocale';
import { useLock } from '../../state/lock/appLock';
import { RestoreButton } from '../backup/RestoreButton';
import { defaultCategories } from '../categories/defaultCategories';
import { CurrencyField } from '../common/CurrencyField';
import { LANGUAGE_OPTIONS } from '../common/options';
import { useQuickSave } from '../common/useQuickSave';
import { FirstRunPinStep } from '../lock/FirstRunPinStep';
import { StepPage } from './StepPage';
import { useBackButton } from './useBackButton';

function deviceCurrency(): string {
  const { currency } = readDeviceLocale();
  return currency && isCurrency(currency) ? currency : 'USD';
}

export function FirstRunScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { save } = useQuickSave();
  const [step, setStep] = useState<'language' | 'currency' | 'pin'>('language');
  const [baseCurrency, setBaseCurrency] = useState(deviceCurrency);
  const { hasPin } = useLock();
  const stepsBack = {
    language: null,
    currency: () => setStep('language'),
    // Once a PIN is set the page shows its recovery code, which a step back would lose.
    pin: hasPin ? null : () => setStep('currency'),
  };
  useBackButton(stepsBack[step]);

  function finish(): void {
    // A failure's Retry can still be on screen when a later try has worked.
    void save(({ device }) =>
      device.firstRunDone
        ? null
        : {
            add: { categories: defaultCategories(language) },
            settings: { language, baseCurrency },
            device: { firstRunDone: true },
          },
    );
  }

  if (step === 'pin') {
    return <FirstRunPinStep onDone={finish} />;
  }
  if (step === 'currency') {
    return (
      <StepPage
        icon="cash-outline"
        title={t('firstRun.currencyTitle')}
        message={t('firstRun.currencyMessage')}
        onNext={() => setStep('pin')}
        alternative={
          <Button
            label={t('common.back')}
            variant="text"
            onPress={stepsBack.currency}
          />
        }
      >
        <CurrencyField
          label={t('settings.baseCurrency')}
          value={baseCurrency}
          onChange={setBaseCurrency}
          testID="base-currency"
        />
      </StepPage>
    );
  }
  return (
    <StepPage
      icon="wallet-outline"
      title={t('common.appName')}
      message={t('firstRun.welcome')}
      onNext={() => setStep('currency')}
      alternative={<RestoreButton />}
    >
      <SelectField
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={code => i18n.changeLanguage(code)}
        testID="language"
      />
    </StepPage>
  );
}
