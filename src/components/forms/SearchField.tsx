import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../theme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { boxStyle, fieldStyles, inputLook } from './fieldStyles';
import { useFocus } from './useFocus';

interface SearchFieldProps {
  /** Also its placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  testID?: string;
}

export function SearchField({
  label,
  value,
  onChange,
  testID,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { focused, handlers } = useFocus();
  return (
    <View style={[boxStyle(undefined, focused), styles.box]}>
      <Icon name="search-outline" colour="muted" />
      <TextInput
        {...inputLook}
        {...handlers}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        testID={testID}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        style={[fieldStyles.input, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          colour="muted"
          size={20}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: TOUCH_TARGET + 2, paddingLeft: space.md },
  input: { padding: space.sm },
});
