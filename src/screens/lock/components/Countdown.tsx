import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';

export function Countdown({ text }: { text: string }): ReactElement {
  // Announced once, not every second.
  const [firstText] = useState(text);
  useAnnouncement(firstText);
  return (
    <AppText
      role="timer"
      testID="lockout"
      variant="label"
      colour="warning"
      align="center"
      style={styles.steady}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  steady: { fontVariant: ['tabular-nums'] },
});
