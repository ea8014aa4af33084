import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from '../i18n';
import { useStorage } from '../providers/services';
import { DamagedPhotosError, signInspection } from '../storage/inspections/signInspection';
import { useFailureToast } from './useFailureToast';
import { useOpenInspection } from './useInspection';
import { useSettings } from './useSettings';

/** Damaged photos are left in `error` for the screen to list; other failures are shown here. */
export function useSignInspection(): UseMutationResult<void, Error, void> {
  const storage = useStorage();
  const settings = useSettings();
  const { inspectionId } = useOpenInspection();
  const showFailure = useFailureToast(t('finish.failed'));
  return useMutation({
    mutationFn: () => signInspection(storage, inspectionId, settings),
    onSuccess: () => void storage.plan.noteSigning(),
    onError: (error) => error instanceof DamagedPhotosError || showFailure(error),
  });
}
