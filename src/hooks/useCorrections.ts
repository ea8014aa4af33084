import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { t } from '../i18n';
import { useStorage } from '../providers/services';
import { useToast } from '../providers/toasts';
import {
  readSides,
  readSuccessors,
  type Side,
  type Successor,
} from '../storage/inspections/chains';
import { startCorrection, type StartedCorrection } from '../storage/inspections/startCorrection';
import { useOpenInspection } from './useInspection';
import { type LongJob, useLongJob } from './useLongJob';
import { useStack } from './useStack';

/** The newest report that replaces the open one, or else the correction that is under way. */
export function useSuccessor(): Successor | undefined {
  const { database } = useStorage();
  const { inspectionId } = useOpenInspection();
  return useQuery({
    queryKey: ['successors', inspectionId],
    queryFn: () => readSuccessors(database.query, inspectionId),
    select: (all) => all.find(({ signedAt }) => signedAt) ?? all[0],
    staleTime: 0,
    gcTime: 0,
    enabled: useIsFocused(),
  }).data;
}

export function useChainSides(inspectionId: string): Side[] {
  const { database } = useStorage();
  const { data = [] } = useQuery({
    queryKey: ['chainSides', inspectionId],
    queryFn: () => readSides(database.query, inspectionId),
    gcTime: 0,
  });
  return data;
}

/** The correction takes the open report's place on the screen. It never asks for a plan. */
export function useStartCorrection(reason: string): LongJob<StartedCorrection> {
  const storage = useStorage();
  const navigation = useStack();
  const toast = useToast();
  const { inspectionId } = useOpenInspection();
  const job = useLongJob((progress) => startCorrection(storage, inspectionId, reason, progress));
  const started = job.state.status === 'done' ? job.state.result : null;
  useEffect(() => {
    if (!started) return;
    navigation.replace('Overview', { inspectionId: started.id });
    if (started.damagedPhotos === 0) return;
    toast({
      icon: 'alert-circle',
      title: t('corrections.damagedPhotos', { count: started.damagedPhotos }),
      detail: t('corrections.damagedAdvice'),
    });
  }, [navigation, started, toast]);
  return job;
}
