import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, type ImageURISource, StyleSheet, View } from 'react-native';
import { IconBadge } from '../../../components/ui/IconBadge';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Row } from '../../../components/ui/Row';
import { useLedgerStore } from '../../../state/LedgerProvider';
import { readPhoto } from '../../../state/photos';
import { radius } from '../../../theme';
import type { Photo } from '../entryValues';
import { PhotoViewer } from './PhotoViewer';

/** Undefined while it loads, and null if the file is gone. */
function usePhotoSource(photo: Photo): ImageURISource | null | undefined {
  const { files } = useLedgerStore();
  const [stored, setStored] = useState<string | null>();
  const path = 'path' in photo ? photo.path : null;
  useEffect(() => {
    if (path !== null) {
      void readPhoto(files, path).then(setStored);
    }
  }, [files, path]);
  const base64 = 'path' in photo ? stored : photo.jpegBase64;
  return useMemo(
    () =>
      typeof base64 === 'string'
        ? { uri: `data:image/jpeg;base64,${base64}` }
        : base64,
    [base64],
  );
}

interface ReceiptPhotoProps {
  photo: Photo;
  onRemove: () => void;
}

export function ReceiptPhoto({
  photo,
  onRemove,
}: ReceiptPhotoProps): ReactElement {
  const { t } = useTranslation();
  const source = usePhotoSource(photo);
  const [viewing, setViewing] = useState(false);
  return (
    <Row gap="sm">
      <View style={styles.row}>
        <ListRow
          card
          title={t('receipts.title')}
          subtitle={t(source === null ? 'receipts.gone' : 'receipts.view')}
          testID="receipt-photo"
          leading={
            source ? (
              <Image aria-hidden source={source} style={styles.thumbnail} />
            ) : (
              <IconBadge icon="receipt-outline" colour="muted" />
            )
          }
          onPress={source ? () => setViewing(true) : undefined}
        />
      </View>
      <IconButton
        icon="trash-outline"
        label={t('receipts.remove')}
        testID="receipt-remove"
        colour="danger"
        fill="card"
        size={20}
        onPress={onRemove}
      />
      {viewing && source && (
        <PhotoViewer source={source} onClose={() => setViewing(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
  thumbnail: { width: 40, height: 40, borderRadius: radius.small },
});
