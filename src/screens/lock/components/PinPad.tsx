import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { CoveredContext } from '../../../components/ui/CoveredContext';
import { Intro } from '../../../components/ui/Intro';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { isPin, LONGEST_PIN } from '../../../state/lock/pin';
import { space, typography } from '../../../theme';
import { useTypedKeys } from '../hooks/useTypedKeys';
import { Countdown } from './Countdown';
import { Keypad } from './Keypad';
import { PinDots } from './PinDots';

interface PinPadProps {
  title: string;
  hint?: string;
  /** Takes the place of the hint. */
  error?: string;
  /** A countdown, during which the keys rest. */
  wait?: string | null;
  onSubmit: (pin: string) => void;
  /** Text buttons under the keys. */
  children?: ReactNode;
}

export function PinPad({
  title,
  hint,
  error,
  wait,
  onSubmit,
  children,
}: PinPadProps): ReactElement {
  const [pin, setPin] = useState('');
  const covered = useContext(CoveredContext);
  const resting = Boolean(wait) || covered;
  useAnnouncement(wait ? undefined : error);
  useEffect(() => setPin(''), [resting]);

  function onKey(key: string): void {
    if (key === 'Backspace') {
      setPin(typed => typed.slice(0, -1));
    } else if (key !== 'Enter') {
      setPin(typed => (typed + key).slice(0, LONGEST_PIN));
    } else if (isPin(pin)) {
      setPin('');
      onSubmit(pin);
    }
  }
  useTypedKeys(resting ? null : onKey);

  return (
    <View style={styles.pad}>
      <Intro icon="lock-closed-outline" title={title}>
        <PinDots count={pin.length} />
        <View style={styles.status}>
          {wait ? (
            <Countdown text={wait} />
          ) : (
            <AppText
              variant="detail"
              align="center"
              colour={error ? 'danger' : 'muted'}
              role={error ? 'alert' : undefined}
              testID={error ? 'pin-error' : undefined}
            >
              {error ?? hint}
            </AppText>
          )}
        </View>
      </Intro>
      <Keypad onKey={onKey} canSubmit={isPin(pin)} disabled={resting} />
      {children ? <View style={styles.links}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1 },
  // Two lines are kept free, so that a message moves no key under the thumb.
  status: { minHeight: 2 * typography.detail.lineHeight },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: space.lg,
  },
});
