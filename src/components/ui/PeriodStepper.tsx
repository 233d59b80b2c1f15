import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space, TOUCH_TARGET } from '../../theme';
import type { Action } from './action';
import { AppText } from './AppText';
import { capitalised } from './capitalised';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { useLiveText } from './useAnnouncement';
import { useIsLargeText } from './useTextScale';

interface PeriodStepperProps {
  label: string;
  subtitle?: string;
  onStep: (steps: -1 | 1) => void;
  /** A way back to the running period, while another one shows. */
  reset?: Action;
  /** Makes the period's name a button. */
  chooser?: Action;
}

export function PeriodStepper({
  label,
  subtitle,
  onStep,
  reset,
  chooser,
}: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  const isLarge = useIsLargeText();
  useLiveText(label);
  const names = (
    <>
      <AppText variant="heading" align="center" testID="period-label">
        {capitalised(label)}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" colour="muted" align="center">
          {subtitle}
        </AppText>
      ) : null}
    </>
  );
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t('common.period.previous')}
        size={22}
        onPress={() => onStep(-1)}
        testID="period-previous"
      />
      {reset && !isLarge && <View style={styles.counterweight} />}
      <View aria-live="polite" style={styles.labels}>
        {chooser ? (
          <Touchable
            {...chooser}
            label={[chooser.label, label, subtitle].filter(Boolean).join(', ')}
            style={styles.chooser}
          >
            <View style={styles.names}>{names}</View>
            <Icon name="chevron-down" size={16} colour="muted" />
          </Touchable>
        ) : (
          names
        )}
      </View>
      {reset && (
        <IconButton {...reset} icon="today-outline" colour="accent" size={20} />
      )}
      <IconButton
        icon="chevron-forward"
        label={t('common.period.next')}
        size={22}
        onPress={() => onStep(1)}
        testID="period-next"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  // It gives way before a long name wraps.
  counterweight: { width: TOUCH_TARGET, flexShrink: 1000 },
  labels: { flexGrow: 1, flexShrink: 1 },
  chooser: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  names: { flexShrink: 1 },
});
