import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../../components/format/useFormats';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Row';
import { COUNTED, type Counts } from '../../../formats/backup/counts';
import { space } from '../../../theme';

interface CountsTableProps {
  heading: string;
  counts: Counts;
  /** What the device holds now, shown beside them. */
  present: Counts | null;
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
          <AppText
            role="columnheader"
            variant="caption"
            colour="muted"
            style={styles.name}
          >
            {t('restore.preview.contents')}
          </AppText>
          {present && (
            <AppText
              role="columnheader"
              variant="caption"
              colour="muted"
              style={styles.count}
            >
              {t('restore.preview.now')}
            </AppText>
          )}
          <AppText
            role="columnheader"
            variant="caption"
            colour="accent"
            style={styles.count}
          >
            {heading}
          </AppText>
        </Row>
        {COUNTED.map(name => (
          <Row key={name} role="row">
            <AppText role="rowheader" variant="detail" style={styles.name}>
              {t(`restore.counts.${name}`)}
            </AppText>
            {present && (
              <AppText
                role="cell"
                variant="detail"
                colour="muted"
                style={styles.count}
                testID={`present-${name}`}
              >
                {formats.number(present[name])}
              </AppText>
            )}
            <AppText
              role="cell"
              variant="label"
              style={styles.count}
              testID={`restored-${name}`}
            >
              {formats.number(counts[name])}
            </AppText>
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
