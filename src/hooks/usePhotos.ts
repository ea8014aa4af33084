import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import type { Subject } from '../domain/basics/subject';
import { UserError } from '../domain/basics/userError';
import type { ImportOutcome } from '../domain/topics/photos/photo';
import { t } from '../i18n';
import { describeImport } from '../i18n/describeImport';
import { useServices, useStorage } from '../providers/services';
import { useToast } from '../providers/toasts';
import { importPicked } from '../storage/photos/importPicked';
import type { CopySize } from '../storage/photos/paths';
import { photosKey } from './queryClient';
import { useFailureToast } from './useFailureToast';
import { useOpenInspection } from './useInspection';

/** Fails when the photo's file is missing. */
export function usePhotoUri(photoId: string, size: CopySize | 'original'): UseQueryResult<string> {
  const { photoFiles, services } = useStorage();
  const { inspectionId } = useOpenInspection();
  return useQuery({
    queryKey: [...photosKey(inspectionId), photoId, size],
    async queryFn() {
      const path =
        size === 'original'
          ? photoFiles.original(inspectionId, photoId)
          : await photoFiles.copy(inspectionId, photoId, size);
      if ((await services.files.size(path)) === null) throw new UserError(t('photos.missing'));
      return services.files.uri(path);
    },
  });
}

/** How many of these photos have no row written yet. */
export function useUnsavedCount(photos: { id: string }[]): number {
  const unsaved = useStore(useStorage().photoFiles.notes.unsaved);
  return photos.filter((photo) => unsaved.some(({ id }) => id === photo.id)).length;
}

function useImportToast(): (outcome: ImportOutcome) => void {
  const toast = useToast();
  return useCallback(
    (outcome) => {
      const words = describeImport(outcome);
      if (words) toast({ icon: 'alert-circle', ...words });
    },
    [toast],
  );
}

/** Bad files among those picked are counted, and the others are still filed. */
export function useLibraryImport(subject: Subject): UseMutationResult<void, unknown, void> {
  const storage = useStorage();
  const { photoLibrary } = useServices();
  const { inspectionId } = useOpenInspection();
  const showFailure = useFailureToast(t('photos.failed'));
  const showOutcome = useImportToast();
  return useMutation({
    async mutationFn() {
      const target = { inspectionId, subject };
      storage.preferences.setState({ pickingFor: target });
      const picked = await photoLibrary
        .pick()
        .finally(() => storage.preferences.setState({ pickingFor: null }));
      showOutcome(await importPicked(storage, photoLibrary, target, picked));
    },
    onError: showFailure,
  });
}

/** Files the photos that were picked while the system had the app closed, or asks for them again. */
export function useRecoverPickedPhotos(): void {
  const storage = useStorage();
  const { photoLibrary } = useServices();
  const showFailure = useFailureToast(t('photos.failed'));
  const showOutcome = useImportToast();
  useEffect(() => {
    const target = storage.preferences.getState().pickingFor;
    if (!target) return;
    storage.preferences.setState({ pickingFor: null });
    photoLibrary
      .recoverPicked()
      .then((picked) => {
        if (picked.length === 0) throw new UserError(t('photos.pickAgain'));
        return importPicked(storage, photoLibrary, target, picked);
      })
      .then(showOutcome)
      .catch(showFailure);
  }, [storage, photoLibrary, showFailure, showOutcome]);
}
