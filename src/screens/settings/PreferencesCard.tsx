import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { currenciesWithoutRate } from '../../ledger/rates';
import { LAST_START_DAY } from '../../ledger/schema';
import { useLedger } from '../../state/LedgerProvider';
import { translatedDefaults } from '../categories/defaultCategories';
import { useCurrencyOptions } from '../common/CurrencyField';
import { LANGUAGE_OPTIONS } from '../common/options';
import { useAppNavigation } from '../common/routes';
import { useQuickSave } from '../common/useQuickSave';

const START_DAYS = Array.from({ length: LAST_START_DAY }, (_, index) =>
  String(index + 1),
).map(id => ({ id, label: id }));

export function PreferencesCard(): ReactElement {
  const { t, i18n } = useTranslation();
  const { navigate } = useAppNavigation();
  const { save } = useQuickSave();
  const ledger = useLedger();
  const { baseCurrency, monthStartDay } = ledger.settings;

  function changeLanguage(language: string): void {
    const present = i18n.language;
    void save(({ categories }) => ({
      settings: { language },
      update: { categories: translatedDefaults(categories, present, language) },
    }));
  }

  return (
    <Card list title={t('settings.preferences')}>
      <ChoiceRow
        title={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={i18n.language}
        onChange={changeLanguage}
        testID="language"
      />
      <ChoiceRow
        title={t('settings.baseCurrency')}
        options={useCurrencyOptions(baseCurrency)}
        value={baseCurrency}
        onChange={code => save({ settings: { baseCurrency: code } })}
        testID="base-currency"
      />
      <ListRow
        title={t('rates.title')}
        value={
          currenciesWithoutRate(ledger).length > 0
            ? t('common.rateMissing')
            : undefined
        }
        valueColour="warning"
        chevron
        onPress={() => navigate('Rates')}
        testID="open-rates"
      />
      <ChoiceRow
        title={t('settings.monthStart')}
        subtitle={t('settings.monthStartHint')}
        options={START_DAYS}
        value={String(monthStartDay)}
        onChange={day => save({ settings: { monthStartDay: Number(day) } })}
        testID="month-start"
      />
    </Card>
  );
}
