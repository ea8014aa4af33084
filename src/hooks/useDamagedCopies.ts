import { useMutation, useQuery } from '@tanstack/react-query';
import { t } from '../i18n';
import { useStorage } from '../providers/services';
import { useToast } from '../providers/toasts';
import { deleteDamagedCopies, sizeOfDamagedCopies } from '../storage/damagedCopies';
import { progressOf } from '../storage/progress';
import { useFailureToast } from './useFailureToast';

/** What rescues have set aside. It is 0 bytes until it has been measured. */
export function useDamagedCopies(): { bytes: number; deleting: boolean; remove(): void } {
  const storage = useStorage();
  const toast = useToast();
  const { data: bytes = 0, refetch } = useQuery({
    queryKey: ['damaged-copies'],
    queryFn: ({ signal }) => sizeOfDamagedCopies(storage, progressOf({ signal })),
  });
  const { isPending, mutate } = useMutation({
    mutationFn: () => deleteDamagedCopies(storage),
    onSuccess: () => toast({ title: t('backup.copies.deleted') }),
    onError: useFailureToast(t('backup.copies.notDeleted')),
    onSettled: () => refetch(),
  });
  return { bytes, deleting: isPending, remove: mutate };
}
