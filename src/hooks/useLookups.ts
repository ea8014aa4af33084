import { chooseModel, fetchAgain } from '../domain/inspection/lookupChanges';
import { lookupsOf, reportOf } from '../domain/record/inspection';
import { type LatestLookups, latestLookups } from '../domain/report/latestLookups';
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
  return () =>
    void inspections.update(inspectionId, (inspection) => fetchAgain(lookupsOf(inspection)));
}

export interface ModelChoice {
  /** The source's names for the make and year. Empty unless the model matched none of them. */
  names: string[];
  chosen: string | null;
  /** Once signed, its answer is an addendum. */
  choose: (model: string | null) => void;
}

export function useModelChoice(): ModelChoice {
  const { inspections } = useStorage();
  const { inspectionId } = useOpenInspection();
  const choice = useInspection((inspection) => {
    const { unmatchedAmong = [], chosen } = lookupsOf(inspection).recalls;
    return { names: unmatchedAmong, chosen: chosen?.model ?? null };
  });
  return {
    ...choice,
    choose: (model) =>
      void inspections.update(inspectionId, (now) => chooseModel(lookupsOf(now), model)),
  };
}
