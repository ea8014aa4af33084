import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import type { CameraView } from 'expo-camera';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { buzz } from '../../components/haptics';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { useStorage } from '../../providers/services';
import { addPhoto, type PhotoTarget } from '../../storage/photos/addPhoto';
import { createTaskQueue } from '../../storage/taskQueue';

interface ShutterControl {
  shoot: () => Promise<void>;
  busy: boolean;
  takenCount: number;
}

export function useShutter(
  camera: RefObject<CameraView | null>,
  target: PhotoTarget,
): ShutterControl {
  const navigation = useStack();
  const storage = useStorage();
  const showFailure = useFailureToast(t('photos.failed'));
  const [enqueue] = useState(createTaskQueue);
  const [inFlight, setInFlight] = useState(0);
  const [takenCount, setTakenCount] = useState(0);
  const busy = inFlight > 0;

  // iOS drops the picture if the camera unmounts mid-capture, so Done and Back wait for it.
  const exit = useRef<NavigationAction>(null);
  usePreventRemove(busy, ({ data }) => (exit.current = data.action));
  useEffect(() => {
    if (!busy && exit.current) navigation.dispatch(exit.current);
  }, [busy, navigation]);

  const shoot = async (): Promise<void> => {
    const shutter = camera.current;
    if (!shutter || exit.current) return;
    buzz();
    setInFlight((count) => count + 1);
    try {
      const picture = await enqueue(() => storage.services.images.capture(shutter));
      await addPhoto(storage, target, picture);
      setTakenCount((count) => count + 1);
    } catch (error) {
      showFailure(error);
    } finally {
      setInFlight((count) => count - 1);
    }
  };
  return { shoot, busy, takenCount };
}
