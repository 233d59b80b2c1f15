import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import type { Action } from '../ui/action';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Field, type FieldProps } from './Field';
import { boxStyle } from './fieldStyles';

export interface PickerFieldProps extends FieldProps {
  /** The name of what is chosen. */
  value: string | undefined;
  detail?: string;
  leading?: ReactNode;
  placeholder?: string;
  icon?: IconName;
  /** A "create new" link beside the label. */
  create?: Action;
  disabled?: boolean;
  onPress: () => void;
}

export function PickerField({
  value,
  detail,
  leading,
  placeholder,
  icon = 'chevron-down',
  create,
  disabled,
  onPress,
  ...field
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const shown = value ?? placeholder ?? t('common.choose');
  return (
    <Field
      {...field}
      action={create ? { ...create, icon: 'add-circle-outline' } : field.action}
    >
      <Touchable
        label={[field.label, shown, detail].filter(Boolean).join(', ')}
        accessibilityHint={field.error ?? field.hint}
        testID={field.testID}
        disabled={disabled}
        onPress={onPress}
        style={[boxStyle(field.error), styles.box]}
      >
        {leading}
        <View style={styles.texts}>
          <AppText
            colour={value === undefined ? 'muted' : 'text'}
            numberOfLines={2}
          >
            {shown}
          </AppText>
          {detail ? (
            <AppText variant="detail" colour="muted">
              {detail}
            </AppText>
          ) : null}
        </View>
        <Icon name={icon} size={18} colour="muted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  texts: { flex: 1 },
});
