import { reportOf } from '../domain/inspection/inspection';
import { type LatestLookups, latestLookups } from '../domain/lookups/latestLookups';
import { fetchAgain } from '../domain/lookups/lookupChanges';
import { useStorage } from '../providers/services';
import { useInspection, useOpenInspection } from './useInspection';
import { useSettings } from './useSettings';

export function useLookups(): LatestLookups {
  const settings = useSettings();
  return useInspection((inspection) =>
    latestLookups(
      reportOf(inspection, settings),
      inspection.status === 'signed' ? inspection.addendum : {},
    ),
  );
}

/** It is no edit, so it also works once signed: the answer is then an addendum. */
export function useFetchAgain(): () => void {
  const { inspections } = useStorage();
  const { inspectionId } = useOpenInspection();
  return () => void inspections.update(inspectionId, fetchAgain);
}
