import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconBadge } from '../../components/ui/IconBadge';
import { Stack } from '../../components/ui/Stack';
import { column, space } from '../../theme';

interface StepPageProps {
  icon: string;
  title: string;
  message: string;
  onNext: () => void;
  /** A second way on, under the main button. */
  alternative: ReactNode;
  children: ReactNode;
}

export function StepPage({
  icon,
  title,
  message,
  onNext,
  alternative,
  children,
}: StepPageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.middle}>
          <Stack align="center" gap="lg">
            <IconBadge icon={icon} colour="accent" size={96} />
            <AppText variant="title" role="heading" align="center">
              {title}
            </AppText>
            <AppText colour="muted" align="center">
              {message}
            </AppText>
          </Stack>
          {children}
        </View>
        <Stack gap="sm">
          <Button
            label={t('common.continue')}
            onPress={onNext}
            testID="first-run-next"
          />
          {alternative}
        </Stack>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { ...column, flexGrow: 1, gap: space.xxl, padding: space.xxl },
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.section },
});
