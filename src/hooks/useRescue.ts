import { useEffect, useEffectEvent } from 'react';
import type { Rescue, Survivors } from '../backup/rescue';
import type { StagedRestore } from '../backup/stageRestore';
import { t } from '../i18n';
import { useReopen } from '../providers/services';
import { type SavedBackup, useBackupJob, useRestoreJob } from './useBackup';
import { type LongJob, useLongJob } from './useLongJob';

interface RescueJobs {
  /** Starts by itself. */
  survey: LongJob<Survivors>;
  save: LongJob<SavedBackup>;
  carryOn: LongJob<void>;
  restore: LongJob<StagedRestore>;
  retry?: () => void;
}

export function useRescue(rescue: Rescue): RescueJobs {
  const reopen = useReopen();
  const survey = useLongJob((progress) => rescue.survey(progress));
  const startSurvey = useEffectEvent(survey.start);
  useEffect(() => startSurvey(), []);
  return {
    survey,
    save: useBackupJob((target, progress) => rescue.save(target, progress)),
    carryOn: useLongJob(async (progress) => {
      await rescue.carryOn(progress);
      reopen({ title: t('backup.rescue.rebuilt'), detail: t('backup.rescue.kept') });
    }),
    restore: useRestoreJob((source, progress) => rescue.stageRestore(source, progress)),
    retry: rescue.holdsUnsavedWork ? undefined : () => void rescue.close().then(() => reopen()),
  };
}
