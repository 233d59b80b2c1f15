import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../components/format/useFormats';
import { EmptyState } from '../../components/ui/EmptyState';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { findById } from '../../ledger/ledger';
import { useLedger } from '../../state/LedgerProvider';
import { useToday } from '../../state/useToday';
import { NEW, useAppNavigation, useParams } from '../common/routes';
import { blankValues } from '../entry/entryValues';
import { RuleForm } from './components/RuleForm';
import { DEFAULT_REPEAT } from './components/ScheduleFields';
import { ruleValuesOf } from './ruleValues';

/** Adds or edits a recurring expense, income or transfer. */
export function RuleScreen(): ReactElement {
  const { id, kind: type = 'expense' } = useParams<'Rule'>();
  const { t } = useTranslation();
  const { locale } = useFormats();
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const today = useToday();
  const [initial] = useState(() => {
    const stored = findById(ledger.recurringRules, id);
    return id === NEW
      ? { ...blankValues(ledger, { type }, today), repeat: DEFAULT_REPEAT }
      : stored && ruleValuesOf(ledger, stored, locale);
  });
  return initial ? (
    <RuleForm initial={initial} ruleId={id === NEW ? undefined : id} />
  ) : (
    <PushedScreen title={t('recurring.title')}>
      <EmptyState
        icon="search-outline"
        title={t('recurring.gone')}
        action={{ label: t('common.back'), onPress: navigation.goBack }}
      />
    </PushedScreen>
  );
}
