import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import type { Template } from '../domain/templates/template';
import { t } from '../i18n';
import { useStorage } from '../providers/services';
import { deleteInspection } from '../storage/inspections/deleteInspection';
import { type Listed, listInspections, PAGE_SIZE } from '../storage/inspections/listing';
import {
  type AnotherVehicle,
  startAnotherVehicle,
  startInspection,
} from '../storage/inspections/startInspection';
import { switchTemplate } from '../storage/inspections/switchTemplate';
import { inspectionKey } from './queryClient';
import { useFailureToast } from './useFailureToast';
import { useSettings } from './useSettings';

const LIST_KEY = ['inspections'];
const DELETE_KEY = ['delete-inspection'];

/** Read again each time the list comes back into view. */
export function useInspectionList(search: string): UseInfiniteQueryResult<Listed[]> {
  const { database, queue } = useStorage();
  const beingDeleted = useMutationState({
    filters: { mutationKey: DELETE_KEY, status: 'pending' },
    select: ({ state }) => state.variables,
  });
  const client = useQueryClient();
  // On a full disk, a deleted inspection's rows may have to wait for room.
  const isLeft = ({ id }: { id: string }): boolean =>
    !beingDeleted.includes(id) && client.getQueryData(inspectionKey(id)) !== null;
  return useInfiniteQuery({
    queryKey: [...LIST_KEY, search],
    queryFn: ({ pageParam }) =>
      queue.drain().then(() => listInspections(database.query, search, pageParam)),
    initialPageParam: 0,
    getNextPageParam: (last, pages) => (last.length === PAGE_SIZE ? pages.length : null),
    select: ({ pages }) =>
      pages
        .flat()
        .filter(isLeft)
        .map((row) => ({ ...row, earlier: row.earlier.filter(isLeft) })),
    placeholderData: keepPreviousData,
    staleTime: 0,
    enabled: useIsFocused(),
  });
}

export function useStartInspection(): UseMutationResult<string, unknown, Template> {
  const storage = useStorage();
  const settings = useSettings();
  return useMutation({
    mutationFn: (template) => startInspection(storage, template, settings),
    onError: useFailureToast(t('inspections.startFailed')),
  });
}

export function useStartAnotherVehicle(): UseMutationResult<string, unknown, AnotherVehicle> {
  const storage = useStorage();
  const settings = useSettings();
  return useMutation({
    mutationFn: (another) => startAnotherVehicle(storage, another, settings),
    onError: useFailureToast(t('inspections.startFailed')),
  });
}

export function useSwitchTemplate(id: string): UseMutationResult<void, unknown, Template> {
  const storage = useStorage();
  const settings = useSettings();
  return useMutation({
    mutationFn: (template) => switchTemplate(storage, id, template, settings),
    onError: useFailureToast(t('facts.offer.failed')),
  });
}

export function useDeleteInspection(): UseMutationResult<void, unknown, string> {
  const storage = useStorage();
  const client = useQueryClient();
  return useMutation({
    mutationKey: DELETE_KEY,
    mutationFn: (id) => deleteInspection(storage, id),
    onSuccess: () => client.invalidateQueries({ queryKey: LIST_KEY }),
    onError: useFailureToast(t('inspections.deleteFailed')),
  });
}
