import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DarkScreen } from '../../components/frame/DarkScreen';
import type { HeaderProps } from '../../components/frame/Header';
import { FittedBox } from '../../components/photos/FittedBox';
import { TorchButton } from '../../components/photos/TorchButton';
import { cameraZoom, ZoomChoice, type ZoomLevel } from '../../components/photos/Zoom';
import { Button } from '../../components/ui/Button';
import { Busy, EmptyState } from '../../components/ui/EmptyState';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { t } from '../../i18n';
import { useServices } from '../../providers/services';
import { layout, SPACE } from '../../theme/layout';

/** iOS crops the photo to the preview's shape, so the preview has the sensor's. */
const SENSOR_ASPECT = 3 / 4;

interface Props extends Pick<HeaderProps, 'title' | 'subtitle' | 'strip'> {
  view: Ref<CameraView>;
  /** The controls under the preview. `unusable` is a camera that was denied or did not start. */
  children: (camera: { ready: boolean; unusable: boolean }) => ReactNode;
}

/** The preview with its torch and zoom, or why there is none. */
export function CameraFrame({ view, children, ...header }: Props): ReactNode {
  const { systemSettings } = useServices();
  const access = useCameraAccess();
  const focused = useIsFocused();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.gutter;
  const [zoom, setZoom] = useState<ZoomLevel>(1);
  const [torch, setTorch] = useState(false);
  const [preview, setPreview] = useState<'starting' | 'ready' | 'broken'>('starting');
  // Only one preview may run at a time, so this one stops under the viewer and starts afresh.
  if (!focused && preview === 'ready') setPreview('starting');

  const viewfinder = (): ReactNode => {
    if (access === 'denied') {
      return (
        <EmptyState
          icon="camera-off-outline"
          title={t('photos.deniedTitle')}
          detail={t('photos.deniedDetail')}
        >
          <Button label={t('common.openSettings')} onPress={systemSettings.open} />
        </EmptyState>
      );
    }
    if (preview === 'broken') {
      return (
        <EmptyState
          icon="camera-off-outline"
          title={t('photos.brokenTitle')}
          detail={t('photos.brokenDetail')}
        >
          <Button label={t('common.retry')} onPress={() => setPreview('starting')} />
        </EmptyState>
      );
    }
    if (access === 'asking' || !focused) return <Busy />;
    return (
      <FittedBox aspect={SENSOR_ASPECT}>
        <CameraView
          ref={view}
          style={layout.fill}
          facing="back"
          ratio="4:3"
          zoom={cameraZoom(preview === 'ready' ? zoom : 1)}
          enableTorch={torch && preview === 'ready'}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setPreview((state) => (state === 'broken' ? state : 'ready'))}
          onMountError={() => setPreview('broken')}
        />
        {preview === 'ready' && (
          <View style={styles.zoom}>
            <ZoomChoice zoom={zoom} onChange={setZoom} />
          </View>
        )}
      </FittedBox>
    );
  };

  const ready = access === 'granted' && preview === 'ready';
  const unusable = access === 'denied' || preview === 'broken';
  return (
    <DarkScreen
      {...header}
      backIcon="close"
      action={ready && <TorchButton on={torch} onChange={setTorch} />}
      footer={<View style={[layout.page, { paddingBottom }]}>{children({ ready, unusable })}</View>}
    >
      {viewfinder()}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', bottom: SPACE.gap, alignSelf: 'center' },
});
