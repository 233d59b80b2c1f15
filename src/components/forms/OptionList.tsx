import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { foldText } from '../../ledger/text';
import { radius, space, tint } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SearchField } from './SearchField';

export interface Option<Id extends string = string> {
  id: Id;
  label: string;
  detail?: string;
  leading?: ReactNode;
  /** Text at the end of the row, such as a balance. */
  trailing?: string;
}

interface OptionListProps<Id extends string> {
  options: readonly Option<Id>[];
  isChosen: (id: Id) => boolean;
  onPress: (id: Id) => void;
  role: 'radio' | 'checkbox';
}

/** A long list gets a search field and a sheet of full height. */
export function isLong(options: readonly Option[]): boolean {
  return options.length > 10;
}

export function OptionList<Id extends string>({
  options,
  isChosen,
  onPress,
  role,
}: OptionListProps<Id>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const wanted = foldText(search.trim());
  const matches = options.filter(({ label, detail = '' }) =>
    foldText(`${label} ${detail}`).includes(wanted),
  );

  function renderOption({ item }: { item: Option<Id> }): ReactElement {
    const chosen = isChosen(item.id);
    return (
      <View style={[styles.option, chosen && styles.chosen]}>
        <ListRow
          role={role}
          aria-checked={chosen}
          testID={`option-${item.id}`}
          leading={item.leading}
          title={item.label}
          subtitle={item.detail}
          value={item.trailing}
          valueColour="muted"
          trailing={
            <Icon
              name={MARKS[role][chosen ? 'on' : 'off']}
              colour={chosen ? 'accent' : 'outline'}
              size={22}
            />
          }
          onPress={() => onPress(item.id)}
        />
      </View>
    );
  }

  return (
    <>
      {isLong(options) && (
        <View style={styles.search}>
          <SearchField
            label={t('common.search')}
            value={search}
            onChange={setSearch}
            testID="option-search"
          />
        </View>
      )}
      <FlatList
        data={matches}
        renderItem={renderOption}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText colour="muted" align="center" style={styles.empty}>
            {t(wanted ? 'common.noMatches' : 'common.noOptions')}
          </AppText>
        }
      />
    </>
  );
}

const MARKS = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  list: { gap: 2, paddingHorizontal: space.sm, paddingBottom: space.lg },
  option: { paddingHorizontal: space.sm, borderRadius: radius.control },
  chosen: { backgroundColor: tint('accent', 0.1) },
  empty: { padding: space.xxl },
});
