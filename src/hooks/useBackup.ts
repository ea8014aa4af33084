import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { describeLostPhoto } from '../backup/describeLostPhoto';
import { type StagedRestore, stageRestore } from '../backup/stageRestore';
import { backupName, writeBackup } from '../backup/writeBackup';
import { formatDateTime } from '../domain/basics/text/dates';
import { t } from '../i18n';
import { useReopen, useServices, useStorage } from '../providers/services';
import type { PreferenceValues } from '../storage/preferences';
import { countStored, type StoredCounts } from '../storage/storedCounts';
import { useFailureToast } from './useFailureToast';
import { type LongJob, useLongJob } from './useLongJob';

export interface SavedBackup {
  name: string;
  bytes: number;
  lostCount: number;
  /** The first few, in words. */
  lostPhotos: string[];
}

const MOST_PHOTOS_NAMED = 10;

export function useLastBackup(): PreferenceValues['lastBackup'] {
  return useStore(useStorage().preferences, (values) => values.lastBackup);
}

/** What is on the phone. Undefined until it has been counted. */
export function useStoredCounts(): StoredCounts | undefined {
  const { database, queue } = useStorage();
  return useQuery({
    queryKey: ['stored-counts'],
    queryFn: () => queue.drain().then(() => countStored(database.query)),
    staleTime: 0,
  }).data;
}

export function useBackUp(): LongJob<SavedBackup> {
  const storage = useStorage();
  const { backupPickers, clock } = useServices();
  return useLongJob(async (progress) => {
    const name = backupName(clock.now());
    const target = await backupPickers.createTarget(name);
    if (!target) return null;
    const { bytes, lost } = await writeBackup(storage, target, progress);
    const lostPhotos = await Promise.all(
      lost.slice(0, MOST_PHOTOS_NAMED).map((photo) => describeLostPhoto(storage, photo)),
    );
    return { name, bytes, lostCount: lost.length, lostPhotos };
  });
}

/** Picks a backup and verifies it. Leaving the screen without replacing discards what it unpacked. */
export function useStageRestore(): LongJob<StagedRestore> {
  const storage = useStorage();
  const { backupPickers } = useServices();
  const job = useLongJob(async (progress) => {
    const source = await backupPickers.pickSource();
    if (!source) return null;
    return stageRestore(storage, source, progress).finally(
      () => void source.release().catch(() => undefined),
    );
  });
  const staged = job.state.status === 'done' ? job.state.result : null;
  useEffect(() => () => void staged?.discard(), [staged]);
  return job;
}

export function useReplaceData(staged: StagedRestore): UseMutationResult<void, unknown, void> {
  const reopen = useReopen();
  return useMutation({
    mutationFn: staged.replace,
    onSuccess: () =>
      reopen({
        title: t('backup.restored'),
        detail: t('backup.madeOn', { date: formatDateTime(staged.createdAt) }),
      }),
    onError: useFailureToast(t('backup.notRestored')),
  });
}
