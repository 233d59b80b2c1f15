import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../../theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

/** The whole row is the switch, so the knob is only drawn. */
export function SwitchRow({
  value,
  onChange,
  ...row
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.on,
            row.disabled && styles.disabled,
          ]}
        >
          <View style={styles.knob} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    marginLeft: space.xs,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colours.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colours.accent },
  disabled: { opacity: 0.45 },
  knob: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: colours.text,
  },
});
