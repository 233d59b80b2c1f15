import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  type ImageURISource,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Sheet } from '../../../components/ui/Sheet';

const ZOOM = 2.5;

interface PhotoViewerProps {
  source: ImageURISource;
  onClose: () => void;
}

export function PhotoViewer({
  source,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [zoomed, setZoomed] = useState(false);
  const scale = zoomed ? ZOOM : 1;
  return (
    <Sheet
      visible
      tall
      scroll={false}
      title={t('receipts.title')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon={zoomed ? 'contract-outline' : 'expand-outline'}
          label={t(zoomed ? 'receipts.zoomOut' : 'receipts.zoomIn')}
          testID="receipt-zoom"
          onPress={() => setZoomed(!zoomed)}
        />
      }
    >
      <ScrollView
        style={styles.frame}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        <ScrollView horizontal tabIndex={0}>
          <Image
            accessible
            aria-label={t('receipts.photo')}
            testID="receipt-image"
            source={source}
            resizeMode="contain"
            style={{ width: frame.width * scale, height: frame.height * scale }}
          />
        </ScrollView>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
