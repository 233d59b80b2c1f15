import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../../components/format/useFormats';
import { AppText } from '../../../components/ui/AppText';
import { IconBadge } from '../../../components/ui/IconBadge';
import { Row } from '../../../components/ui/Row';
import { useLiveText } from '../../../components/ui/useAnnouncement';
import { CONFINED_TEXT_SCALE } from '../../../components/ui/useTextScale';
import type { Selection } from '../../../ledger/selection';

interface FileSummaryProps {
  name: string;
  selection: Selection;
}

/** What will be written, as the filters change. */
export function FileSummary({
  name,
  selection: { entries, isLoading, unreadableMonths },
}: FileSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const isEmpty = entries.length === 0 && !isLoading;
  const count = isEmpty
    ? t('exporting.nothing')
    : t('common.entries', { count: entries.length });
  useLiveText(count);
  return (
    <Row>
      <IconBadge
        icon={isEmpty ? 'file-tray-outline' : 'document-text-outline'}
        colour={isEmpty ? 'warning' : 'accent'}
      />
      <View style={styles.texts} aria-live="polite">
        <AppText variant="strong" testID="export-count">
          {isLoading ? t('common.loading') : count}
        </AppText>
        <AppText
          variant="detail"
          colour="muted"
          numberOfLines={2}
          maxFontSizeMultiplier={CONFINED_TEXT_SCALE}
        >
          {isEmpty ? t('exporting.tryOther') : name}
        </AppText>
        {unreadableMonths.length > 0 && (
          <AppText variant="detail" colour="warning" testID="export-lacks">
            {t('exporting.lacksMonths', {
              months: unreadableMonths.map(formats.month).join(', '),
            })}
          </AppText>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
