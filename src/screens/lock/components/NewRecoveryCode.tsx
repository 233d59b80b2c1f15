import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Intro } from '../../../components/ui/Intro';
import { Notice } from '../../../components/ui/Notice';
import { space } from '../../../theme';

interface NewRecoveryCodeProps {
  code: string;
  replaces?: boolean;
  onDone: () => void;
}

/** The one time that a recovery code is shown. */
export function NewRecoveryCode({
  code,
  replaces,
  onDone,
}: NewRecoveryCodeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Intro
        icon="key-outline"
        title={t('lock.code.title')}
        message={t('lock.code.message')}
      >
        <Card style={styles.card}>
          <AppText
            selectable
            variant="title"
            colour="accent"
            align="center"
            testID="recovery-code"
            // Spelled out, as a screen reader would say the groups as words.
            aria-label={[...code].join(' ')}
            style={styles.code}
          >
            {code}
          </AppText>
        </Card>
        {replaces && (
          <AppText variant="detail" colour="muted" align="center">
            {t('lock.code.replaces')}
          </AppText>
        )}
      </Intro>
      <Notice tone="warning" message={t('lock.code.warning')} />
      <Button
        label={t('lock.code.done')}
        testID="recovery-done"
        onPress={onDone}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    paddingVertical: space.xl,
    paddingHorizontal: space.sm,
  },
  code: { letterSpacing: 2 },
});
