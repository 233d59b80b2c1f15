import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Sheet } from '../../../components/ui/Sheet';
import { Stack } from '../../../components/ui/Stack';
import { Touchable } from '../../../components/ui/Touchable';
import type {
  ViewfinderHandle,
  ViewfinderProps,
} from '../../../services/receiptCamera/types';
import { colours, radius, space } from '../../../theme';

interface CameraProps {
  Viewfinder: ComponentType<ViewfinderProps>;
  onPhoto: (jpegBase64: string) => void;
  onFailure: () => void;
}

/** The phone's camera. The lock unmounts a sheet's content, which turns it off. */
export function CameraSheet({
  onClose,
  ...camera
}: CameraProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible
      tall
      scroll={false}
      title={t('receipts.scan')}
      onClose={onClose}
    >
      <Camera {...camera} />
    </Sheet>
  );
}

function useInForeground(): boolean {
  const [state, setState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setState);
    return () => subscription.remove();
  }, []);
  return state === 'active';
}

function Camera({ Viewfinder, onPhoto, onFailure }: CameraProps): ReactElement {
  const { t } = useTranslation();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const active = useInForeground();
  const [ready, setReady] = useState(false);
  const [taking, setTaking] = useState(false);

  async function takePhoto(): Promise<void> {
    setTaking(true);
    const photo = await viewfinder.current?.capture().catch(() => null);
    // The sheet may have closed meanwhile.
    if (viewfinder.current) {
      return photo ? onPhoto(photo) : onFailure();
    }
  }

  return (
    <Stack grow align="center" style={styles.camera}>
      <Viewfinder
        ref={viewfinder}
        active={active}
        onReadyChange={setReady}
        onError={onFailure}
        style={styles.preview}
      />
      <AppText variant="detail" colour="muted" align="center">
        {t('receipts.frame')}
      </AppText>
      <Touchable
        label={t('receipts.shutter')}
        disabled={!active || !ready || taking}
        onPress={takePhoto}
        style={styles.shutter}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  camera: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  preview: { flex: 1, alignSelf: 'stretch', backgroundColor: colours.page },
  shutter: {
    width: 72,
    height: 72,
    borderRadius: radius.round,
    borderWidth: 5,
    borderColor: colours.accent,
    backgroundColor: colours.text,
  },
});
