import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tint } from '../../theme';
import type { Action } from './action';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextLink } from './TextLink';
import { type Tone, TONES } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  tone?: Tone;
  title?: string;
  message: string;
  actions?: readonly Action[];
  testID?: string;
}

export function Notice({
  tone = 'info',
  title,
  message,
  actions = [],
  testID,
}: NoticeProps): ReactElement {
  const { colour, icon } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <View
      testID={testID}
      style={[
        styles.notice,
        { backgroundColor: tint(colour, 0.12), borderColor: tint(colour, 0.3) },
      ]}
    >
      <Icon name={icon} colour={colour} />
      <View style={styles.body}>
        <View role={isError ? 'alert' : undefined}>
          {title ? (
            <AppText variant="label" colour={colour}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="detail">{message}</AppText>
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <TextLink
                key={action.label}
                {...action}
                colour={colour}
                side="start"
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm + 2,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  body: { flex: 1, gap: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xxl },
});
