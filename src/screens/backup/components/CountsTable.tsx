import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../../components/format/useFormats';
import { AppText, type AppTextProps } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Row';
import { CONFINED_TEXT_SCALE } from '../../../components/ui/useTextScale';
import { COUNTED, type Counts } from '../../../formats/backup/counts';
import { space } from '../../../theme';

interface CountsTableProps {
  heading: string;
  counts: Counts;
  /** What the device holds now, shown beside them. */
  present: Counts | null;
}

/** Three columns cannot grow further on a phone. */
function Cell(text: AppTextProps): ReactElement {
  return <AppText {...text} maxFontSizeMultiplier={CONFINED_TEXT_SCALE} />;
}

export function CountsTable({
  heading,
  counts,
  present,
}: CountsTableProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Card>
      <View role="table" style={styles.table}>
        <Row role="row">
          <Cell
            role="columnheader"
            variant="caption"
            colour="muted"
            style={styles.name}
          >
            {t('restore.preview.contents')}
          </Cell>
          {present && (
            <Cell
              role="columnheader"
              variant="caption"
              colour="muted"
              style={styles.count}
            >
              {t('restore.preview.now')}
            </Cell>
          )}
          <Cell
            role="columnheader"
            variant="caption"
            colour="accent"
            style={styles.count}
          >
            {heading}
          </Cell>
        </Row>
        {COUNTED.map(name => (
          <Row key={name} role="row">
            <Cell role="rowheader" variant="detail" style={styles.name}>
              {t(`restore.counts.${name}`)}
            </Cell>
            {present && (
              <Cell
                role="cell"
                variant="detail"
                colour="muted"
                style={styles.count}
                testID={`present-${name}`}
              >
                {formats.number(present[name])}
              </Cell>
            )}
            <Cell
              role="cell"
              variant="label"
              style={styles.count}
              testID={`restored-${name}`}
            >
              {formats.number(counts[name])}
            </Cell>
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.sm },
  name: { flex: 2 },
  count: { flex: 1, textAlign: 'right' },
});
