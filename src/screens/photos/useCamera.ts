import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import type { CameraView } from 'expo-camera';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { buzz } from '../../components/haptics';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useLibraryImport } from '../../hooks/usePhotos';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { useStorage } from '../../providers/services';
import { addPhoto, type PhotoTarget } from '../../storage/photos/addPhoto';
import { createTaskQueue } from '../../storage/taskQueue';

export interface Camera {
  /** With `leave` this is the last shot: once it is saved, the screen goes where that says. */
  shoot: (leave?: (photoId: string) => NavigationAction) => Promise<void>;
  pickFromLibrary: () => void;
  saving: boolean;
  takenCount: number;
}

/** Files shots and library photos against the target of the moment they were asked for. */
export function useCamera(view: RefObject<CameraView | null>, target: PhotoTarget): Camera {
  const library = useLibraryImport(target.subject);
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

  const lastShot = useRef(false);
  const shoot: Camera['shoot'] = async (leave) => {
    const shutter = view.current;
    if (!shutter || exit.current || lastShot.current) return;
    lastShot.current = !!leave;
    buzz();
    setInFlight((count) => count + 1);
    try {
      const picture = await enqueue(() => storage.services.images.capture(shutter));
      const photoId = await addPhoto(storage, target, picture);
      if (leave) exit.current = leave(photoId);
      setTakenCount((count) => count + 1);
    } catch (error) {
      showFailure(error);
    } finally {
      if (leave) lastShot.current = false;
      setInFlight((count) => count - 1);
    }
  };
  return {
    shoot,
    pickFromLibrary: () => library.mutate(),
    saving: busy || library.isPending,
    takenCount,
  };
}
