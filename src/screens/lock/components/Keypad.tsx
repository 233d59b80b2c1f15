import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { colours, radius, space } from '../../../theme';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  /** Gets a digit, "Backspace" or "Enter", as from a keyboard. */
  onKey: (key: string) => void;
  canSubmit: boolean;
  disabled: boolean;
}

export function Keypad({
  onKey,
  canSubmit,
  disabled,
}: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const side = Math.round(Math.min(Math.max(height * 0.09, 52), 76));
  const size = { width: side, height: side };
  const row = [styles.row, { gap: Math.max(side / 3, space.xxl) }];

  const digitKey = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      label={digit}
      testID={`pin-key-${digit}`}
      disabled={disabled}
      onPress={() => onKey(digit)}
      style={[styles.key, styles.digit, size]}
    >
      <AppText variant="title" maxFontSizeMultiplier={1.5}>
        {digit}
      </AppText>
    </Touchable>
  );

  return (
    <View style={{ gap: side / 6 }}>
      {ROWS.map(digits => (
        <View key={digits.join()} style={row}>
          {digits.map(digitKey)}
        </View>
      ))}
      <View style={row}>
        <Touchable
          label={t('lock.pad.erase')}
          testID="pin-erase"
          disabled={disabled}
          onPress={() => onKey('Backspace')}
          style={[styles.key, size]}
        >
          <Icon name="backspace-outline" size={28} colour="muted" />
        </Touchable>
        {digitKey('0')}
        <Touchable
          label={t('lock.pad.submit')}
          testID="pin-submit"
          disabled={disabled || !canSubmit}
          onPress={() => onKey('Enter')}
          style={[styles.key, canSubmit && styles.submit, size]}
        >
          <Icon
            name="arrow-forward"
            size={28}
            colour={canSubmit ? 'onAccent' : 'muted'}
          />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  digit: { backgroundColor: colours.card },
  submit: { backgroundColor: colours.accent },
});
