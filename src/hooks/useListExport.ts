import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { exportList, inspectionsIn, type ListScope } from '../exports/csv/exportList';
import { FORMATS } from '../exports/exportKinds';
import { t } from '../i18n';
import { useServices, useStorage } from '../providers/services';
import { useFailureToast } from './useFailureToast';
import { type FileMaker, useFileMaker } from './useFileMaker';

export function useListCount(scope: ListScope): UseQueryResult<number> {
  const storage = useStorage();
  return useQuery({
    queryKey: ['list-count', scope],
    queryFn: async () => (await inspectionsIn(storage, scope)).length,
    staleTime: 0,
    gcTime: 0,
  });
}

interface ListExport extends Omit<FileMaker<ListScope, unknown>, 'make'> {
  /** The file is being made, or the share sheet is open. */
  busy: boolean;
  share(scope: ListScope): void;
}

export function useListExport(): ListExport {
  const storage = useStorage();
  const { files, sharing } = useServices();
  const { making, make, cancel } = useFileMaker((scope: ListScope, progress) =>
    exportList(storage, scope, progress),
  );
  const sheet = useMutation({
    mutationFn: async ({ path, name }: { path: string; name: string }) =>
      sharing.share({ uri: await files.uri(path), name, mimeType: FORMATS.data.mimeType }),
    onError: useFailureToast(t('files.notOpened')),
  });
  return {
    making,
    cancel,
    busy: making !== null || sheet.isPending,
    share: (scope) => make(scope, (file) => sheet.mutate(file)),
  };
}
