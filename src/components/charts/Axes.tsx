import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shortAmount } from '../../formats/chartGeometryAxis';
import { space, typography } from '../../theme';
import { useFormats } from '../format/useFormats';
import { AppText } from '../ui/AppText';
import { widthInEms } from '../ui/fittedFontSize';
import { CONFINED_TEXT_SCALE, useTextScale } from '../ui/useTextScale';
import { labelledSteps, type Scale, type Step } from './plotLayout';

const LINE = typography.caption.lineHeight * CONFINED_TEXT_SCALE;
const LABEL_BOX = 120;

export const STEP_AXIS_HEIGHT = Math.ceil(LINE);

function useWidest(labels: readonly string[]): number {
  const textScale = useTextScale(CONFINED_TEXT_SCALE);
  const size = typography.caption.fontSize * textScale;
  return Math.ceil(Math.max(1, ...labels.map(widthInEms)) * size);
}

export interface ValueAxis {
  ticks: readonly number[];
  labels: string[];
  width: number;
}

export function useValueAxis(
  ticks: readonly number[],
  currency: string,
): ValueAxis {
  const { t } = useTranslation();
  const { locale } = useFormats();

  const labels = ticks.map(tick =>
    shortAmount(tick, currency, locale, t('charts.shortUnits')),
  );
  return { ticks, labels, width: useWidest(labels) + space.sm };
}

interface AxesProps {
  axis: ValueAxis;
  steps: readonly Step[];
  scale: Scale;
}

/** Hidden from screen readers, which get each step's exact figures instead. */
export function Axes({ axis, steps, scale }: AxesProps): ReactElement {
  const labelWidth = useWidest(steps.map(step => step.label)) + space.sm;
  const places = [
    ...axis.ticks.map((tick, index) => ({
      text: axis.labels[index],
      style: [styles.value, { top: scale.y(tick), right: scale.width }],
    })),
    ...labelledSteps(scale, steps.length, labelWidth).map(index => ({
      text: steps[index]?.label,
      style: [styles.step, { left: axis.width + scale.x(index) }],
    })),
  ];
  return (
    <View aria-hidden style={styles.axes}>
      {places.map(({ text, style }, index) => (
        <AppText
          key={index}
          variant="caption"
          colour="muted"
          maxFontSizeMultiplier={CONFINED_TEXT_SCALE}
          style={style}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axes: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  value: {
    position: 'absolute',
    marginRight: 6,
    transform: [{ translateY: '-50%' }],
  },
  step: {
    position: 'absolute',
    bottom: 0,
    width: LABEL_BOX,
    marginLeft: -LABEL_BOX / 2,
    textAlign: 'center',
  },
});
