import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colours, space } from '../../theme';
import { AppText } from './AppText';

export function Loading({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.loading}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colours.accent}
      />
      {message ? (
        <AppText variant="detail" colour="muted" align="center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.section,
  },
});
