import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { type ReactNode, useRef, useState } from 'react';
import { findingBadge } from '../../components/findings/looks';
import { DarkScreen } from '../../components/frame/DarkScreen';
import { FittedBox } from '../../components/photos/FittedBox';
import { TorchButton } from '../../components/photos/TorchButton';
import { Button } from '../../components/ui/Button';
import { Busy, EmptyState } from '../../components/ui/EmptyState';
import { dotted } from '../../domain/basics/text/phrases';
import { findSubject } from '../../domain/report/subjects';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useReport } from '../../hooks/useInspection';
import { useLibraryImport, useUnsavedCount } from '../../hooks/usePhotos';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { useServices } from '../../providers/services';
import { layout } from '../../theme/layout';
import { CameraControls } from './CameraControls';
import { useShutter } from './useShutter';

/** iOS crops the photo to the preview's shape, so the preview has the sensor's. */
const SENSOR_ASPECT = 3 / 4;

export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>): ReactNode {
  const { systemSettings } = useServices();
  const evidence = useReport((report) => findSubject(report, route.params.subject));
  const access = useCameraAccess();
  const focused = useIsFocused();
  const camera = useRef<CameraView>(null);
  const { shoot, busy, takenCount } = useShutter(camera, route.params);
  const library = useLibraryImport(route.params.subject);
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
          ref={camera}
          style={layout.fill}
          facing="back"
          ratio="4:3"
          enableTorch={torch && preview === 'ready'}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setPreview((state) => (state === 'broken' ? state : 'ready'))}
          onMountError={() => setPreview('broken')}
        />
      </FittedBox>
    );
  };

  const photos = evidence?.photos ?? [];
  const count = photos.length;
  const saving = busy || library.isPending;
  const unsaved = useUnsavedCount(photos);
  const status = (): string => {
    if (saving) return t('photos.saving');
    if (unsaved > 0) return t('photos.unsaved', { count: unsaved });
    return t(takenCount > 0 && count > 0 ? 'photos.savedHere' : 'photos.count', { count });
  };
  return (
    <DarkScreen
      title={evidence?.title ?? t('photos.camera')}
      subtitle={dotted(
        evidence?.sectionTitle,
        evidence?.finding && findingBadge(evidence.finding).label,
      )}
      backIcon="close"
      action={preview === 'ready' && <TorchButton on={torch} onChange={setTorch} />}
      footer={
        <CameraControls
          photos={photos}
          status={status()}
          ready={access === 'granted' && preview === 'ready'}
          busy={saving}
          onShoot={shoot}
          onLibrary={library.mutate}
          onDone={navigation.goBack}
        />
      }
    >
      {viewfinder()}
    </DarkScreen>
  );
}
