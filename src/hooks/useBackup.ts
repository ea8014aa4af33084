import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { type StagedRestore, stageRestore } from '../backup/stageRestore';
import type { WrittenBackup } from '../backup/writeArchive';
import { backupName, writeBackup } from '../backup/writeBackup';
import { formatDateTime } from '../domain/basics/text/dates';
import { t } from '../i18n';
import { useReopen, useServices, useStorage } from '../providers/services';
import type { BackupSource, BackupTarget } from '../services/backupPickers';
import type { PreferenceValues } from '../storage/preferences';
import type { Progress } from '../storage/progress';
import { countInFolder, type StoredCounts } from '../storage/storedCounts';
import { useFailureToast } from './useFailureToast';
import { type LongJob, useLongJob } from './useLongJob';

export interface SavedBackup extends WrittenBackup {
  name: string;
}

export function useLastBackup(): PreferenceValues['lastBackup'] {
  return useStore(useStorage().preferences, (values) => values.lastBackup);
}

/** What is on the phone. Undefined until it has been counted. */
export function useStoredCounts(): StoredCounts | undefined {
  const { database, queue, services, folder } = useStorage();
  return useQuery({
    queryKey: ['stored-counts'],
    queryFn: () => queue.drain().then(() => countInFolder(database.query, services.files, folder)),
    staleTime: 0,
  }).data;
}

/** Asks for a folder, and writes a backup there. */
export function useBackupJob(
  write: (target: BackupTarget, progress: Progress) => Promise<WrittenBackup>,
): LongJob<SavedBackup> {
  const { backupPickers, clock } = useServices();
  return useLongJob(async (progress) => {
    const name = backupName(clock.now());
    const target = await backupPickers.createTarget(name);
    return target && { name, ...(await write(target, progress)) };
  });
}

export function useBackUp(): LongJob<SavedBackup> {
  const storage = useStorage();
  return useBackupJob((target, progress) => writeBackup(storage, target, progress));
}

/** Picks a backup and verifies it. Leaving the screen without replacing discards what it unpacked. */
export function useRestoreJob(
  stage: (source: BackupSource, progress: Progress) => Promise<StagedRestore>,
): LongJob<StagedRestore> {
  const { backupPickers } = useServices();
  const job = useLongJob(async (progress) => {
    const source = await backupPickers.pickSource();
    if (!source) return null;
    return stage(source, progress).finally(() => void source.release().catch(() => undefined));
  });
  const staged = job.state.status === 'done' ? job.state.result : null;
  useEffect(() => () => void staged?.discard(), [staged]);
  return job;
}

export function useStageRestore(): LongJob<StagedRestore> {
  const storage = useStorage();
  return useRestoreJob((source, progress) => stageRestore(storage, source, progress));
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
