import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { TextLink } from '../ui/TextLink';
import { LegendEntry } from './Legend';
import { type Reading, useSpokenReading } from './reading';

interface ReadingListProps {
  /** The chart's. */
  label: string;
  readings: readonly Reading[];
  onPress?: (id: string) => void;
  /** The chart's; the link's is this after `list-of-`. */
  testID: string;
}

/** A link to a chart's steps as full-size rows, for steps that are too narrow to tap. */
export function ReadingList({
  label,
  readings,
  onPress,
  testID,
}: ReadingListProps): ReactElement {
  const { t } = useTranslation();
  const spoken = useSpokenReading();
  const [open, setOpen] = useState(false);

  function renderReading({ item }: { item: Reading }): ReactElement {
    const { id, title, figures } = item;
    const isPlain = figures.length === 1;
    return (
      <ListRow
        title={title}
        value={isPlain ? figures[0]?.value : undefined}
        label={spoken(item)}
        chevron={Boolean(onPress)}
        onPress={
          onPress &&
          (() => {
            setOpen(false);
            onPress(id);
          })
        }
        testID={`reading-${id}`}
      >
        {!isPlain &&
          figures.map((figure, row) => <LegendEntry key={row} {...figure} />)}
      </ListRow>
    );
  }

  return (
    <>
      <TextLink
        label={t('charts.asList')}
        icon="list-outline"
        onPress={() => setOpen(true)}
        testID={`list-of-${testID}`}
      />
      <Sheet
        visible={open}
        title={label}
        onClose={() => setOpen(false)}
        scroll={false}
      >
        <FlatList
          data={readings}
          renderItem={renderReading}
          initialNumToRender={16}
          indicatorStyle="white"
          tabIndex={0}
          contentContainerStyle={styles.list}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
