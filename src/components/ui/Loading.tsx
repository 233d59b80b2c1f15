import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colours, space } from '../../theme';

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.loading}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colours.accent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.section,
  },
});
