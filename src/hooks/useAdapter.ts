import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { timestamp } from '../domain/basics/text/dates';
import { recordReading } from '../domain/inspection/scanEdits';
import type { Reading } from '../domain/topics/codes/reading';
import { t } from '../i18n';
import { findAdapters, type FoundDevice } from '../obd/findAdapters';
import type { Problem } from '../obd/problems';
import { type ReadStep, readVehicle } from '../obd/readVehicle';
import { useServices, useStorage } from '../providers/services';
import { useToast } from '../providers/toasts';
import type { NearbyDevice } from '../services/adapters';
import { useFailureToast } from './useFailureToast';
import { useOpenInspection } from './useInspection';

type Activity =
  | { phase: 'idle'; problem: Problem | null }
  | { phase: 'choosing'; devices: FoundDevice[]; searching: boolean }
  | { phase: 'reading'; device: NearbyDevice; step: ReadStep };

export interface AdapterControls {
  activity: Activity;
  search: () => Promise<void>;
  read: (device: NearbyDevice) => Promise<void>;
  /** Stops whatever is under way, and forgets the last problem. */
  stop: () => void;
}

const IDLE: Activity = { phase: 'idle', problem: null };

/** Finds an adapter and reads it into the open inspection, for as long as the screen is in front. */
export function useAdapter(): AdapterControls {
  const { adapters, clock } = useServices();
  const { inspections } = useStorage();
  const { inspectionId } = useOpenInspection();
  const toast = useToast();
  const showSaveFailure = useFailureToast(t('common.unsaved'));
  const [activity, setActivity] = useState(IDLE);
  const running = useRef<AbortController | null>(null);

  const stop = useCallback(() => {
    running.current?.abort();
    setActivity(IDLE);
  }, []);
  useFocusEffect(useCallback(() => stop, [stop]));

  /** Takes over from the work before it, which can then no longer change the screen. */
  const begin = (): { signal: AbortSignal; show: (next: Activity) => void } => {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    return { signal, show: (next) => signal.aborted || setActivity(next) };
  };

  const save = (reading: Reading): void => {
    inspections
      .update(inspectionId, (inspection) =>
        inspection.status === 'draft' ? recordReading(reading)(inspection) : [],
      )
      .catch(showSaveFailure);
  };

  const search = async (): Promise<void> => {
    const { signal, show } = begin();
    let devices: FoundDevice[] = [];
    const list = (found: FoundDevice[]): void => {
      devices = found;
      show({ phase: 'choosing', devices, searching: true });
    };
    list([]);
    const problem = await findAdapters(adapters, list, signal);
    show(problem ? { phase: 'idle', problem } : { phase: 'choosing', devices, searching: false });
  };

  const read = async (device: NearbyDevice): Promise<void> => {
    // An Undo left on the screen would put back the scan from before this read.
    toast(null);
    const { signal, show } = begin();
    const problem = await readVehicle(adapters, {
      device,
      readAt: timestamp(clock.now()),
      signal,
      onStep: (step) => show({ phase: 'reading', device, step }),
      onReading: save,
    });
    show({ phase: 'idle', problem });
  };

  return { activity, search, read, stop };
}
