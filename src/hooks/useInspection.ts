import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import type { Limits } from '../domain/basics/limits';
import { askedFactsOf } from '../domain/inspection/vehicleFacts';
import { type Inspection, isAltered, reportOf } from '../domain/record/inspection';
import type { Report } from '../domain/report/report';
import type { KnownFact } from '../domain/topics/vehicle/knownFacts';
import { requiredContext } from '../providers/requiredContext';
import { useStorage } from '../providers/services';
import { checkRecord } from '../storage/inspections/readInspection';
import { InspectionWatch } from './inspectionWatch';
import { inspectionKey, loadKey } from './queryClient';
import { useHold } from './useHold';
import { useSettings } from './useSettings';

/** Provided around every screen of an inspection, once that inspection has been read. */
export const [OpenInspectionProvider, useOpenInspection] = requiredContext<{
  inspectionId: string;
  locked: boolean;
  replaced: boolean;
}>('inspection');

/**
 * Reads an inspection into the cache and holds it there. Its data is false when there is none.
 * When not `enabled`, it only tells how an earlier reading ended.
 */
export function useLoadInspection(id: string, enabled = true): UseQueryResult<boolean> {
  const { inspections } = useStorage();
  useHold(id, enabled);
  return useQuery({
    queryKey: loadKey(id),
    queryFn: async () => (await inspections.open(id)) !== null,
    enabled,
  });
}

/** Whether a signed record fails its fingerprint. It is checked once, after the first drawing. */
export function useFailsFingerprint(id: string, enabled: boolean): boolean {
  const storage = useStorage();
  const { data } = useQuery({
    queryKey: ['fails-fingerprint', id],
    queryFn: async () => !!(await checkRecord(storage, id))?.altered,
    placeholderData: false,
    enabled,
  });
  return !!data;
}

const UNWATCHED = () => () => undefined;

function useSelection<Part, Selected>(
  id: string,
  partOf: (inspection: Inspection) => Part,
  select: (part: NonNullable<Part>) => Selected,
): Selected | null {
  const client = useQueryClient();
  const watch = useMemo(() => new InspectionWatch<Part, Selected>(client, id), [client, id]);
  // Screens under the top one catch up when they return, so a tap never pays for them.
  const subscribe = useIsFocused() ? watch.subscribe : UNWATCHED;
  return useSyncExternalStore(subscribe, () => watch.read(partOf, select));
}

/** Null until it is loaded, and once it is deleted. */
export function useCachedInspection<Selected>(
  id: string,
  select: (inspection: Inspection) => Selected,
): Selected | null {
  return useSelection(id, (whole) => whole, select);
}

/** Parts of the result that did not change keep their identity, so memoised rows stay put. */
export function useInspection<Selected>(select: (inspection: Inspection) => Selected): Selected {
  return useCachedInspection(useOpenInspection().inspectionId, select) as Selected;
}

/** As `useReport`, but `select` runs only when the part that `find` returns is another object. */
export function useReportPart<Part, Selected>(
  find: (report: Report) => Part,
  select: (part: NonNullable<Part>) => Selected,
): Selected | null {
  const settings = useSettings();
  const { inspectionId } = useOpenInspection();
  return useSelection(inspectionId, (open) => find(reportOf(open, settings)), select);
}

/** Select only what the component shows: it redraws when that changes. */
export function useReport<Selected>(select: (report: Report) => Selected): Selected {
  return useReportPart((whole) => whole, select) as Selected;
}

/** For what a press needs and nothing shows, so that its changes redraw nothing. */
export function useReadReport(): () => Report | null {
  const client = useQueryClient();
  const settings = useSettings();
  const { inspectionId } = useOpenInspection();
  return () => {
    const inspection = client.getQueryData<Inspection | null>(inspectionKey(inspectionId));
    return inspection ? reportOf(inspection, settings) : null;
  };
}

export function useLimits(): Limits {
  return useReport((report) => report.limits);
}

/** The facts that a draft is asked for, or that a record was signed with. */
export function useFacts(ofDraft = askedFactsOf): KnownFact[] {
  return useInspection((inspection) =>
    inspection.status === 'draft' ? ofDraft(inspection) : inspection.record.report.facts,
  );
}

/** Whether it is signed, and its record no longer matches its fingerprint. */
export function useAltered(): boolean {
  return useInspection(isAltered);
}

/** Null for a draft. */
export function useSignedAt(): string | null {
  return useInspection((inspection) =>
    inspection.status === 'signed' ? inspection.record.signedAt : null,
  );
}
