import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { withSharedWarnings } from '../domain/topics/recalls/lateWarnings';
import { type Exported, type ExportedFile, Exporter } from '../exports/exporter';
import type { ExportKind } from '../exports/exportKinds';
import { t } from '../i18n';
import { useServices, useStorage } from '../providers/services';
import { progressOf } from '../storage/progress';
import type { Storage } from '../storage/storage';
import { useFailureToast } from './useFailureToast';
import { useInspection, useOpenInspection } from './useInspection';
import { usePlanGate } from './usePlan';

export type Destination = 'share' | 'preview';

/** It outlives the screen, so that a file is not made twice, and goes with a restore. */
const exporters = new WeakMap<Storage, Exporter>();

function useExporter(): Exporter {
  const storage = useStorage();
  const { printer } = useServices();
  const exporter = exporters.get(storage) ?? new Exporter(storage, printer);
  exporters.set(storage, exporter);
  return exporter;
}

/** The file of this kind, once it is made and for as long as it is true of the inspection. */
export function useExported(kind: ExportKind): Exported | null {
  const exporter = useExporter();
  return useInspection((inspection) => exporter.current(inspection, kind));
}

interface ExportMaker {
  making: { kind: ExportKind; percent: number } | null;
  /** Asks for a plan first, if there is none. */
  make(kind: ExportKind, onMade: (exported: Exported) => void): void;
  cancel(): void;
}

/** Leaving the screen cancels. */
export function useExportMaker(): ExportMaker {
  const exporter = useExporter();
  const { inspectionId } = useOpenInspection();
  const gate = usePlanGate();
  const showFailure = useFailureToast(t('files.failed'));
  const [making, setMaking] = useState<ExportMaker['making']>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function run(kind: ExportKind, onMade: (exported: Exported) => void): Promise<void> {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (fraction: number): void =>
      setMaking({ kind, percent: Math.floor(fraction * 100) });
    onProgress(0);
    try {
      const exported = await exporter.make(inspectionId, kind, progressOf({ signal, onProgress }));
      if (!signal.aborted) onMade(exported);
    } catch (error) {
      if (!signal.aborted) showFailure(error);
    }
    if (!signal.aborted) setMaking(null);
  }

  return {
    making,
    make: (kind, onMade) => gate('export', () => void run(kind, onMade)),
    // The screen is free at once, though a print under way can only be thrown away when it ends.
    cancel() {
      running.current?.abort();
      setMaking(null);
    },
  };
}

/** Opens the share sheet or the print preview. Android refuses a second while one is open. */
export function useHandOver(): {
  open: boolean;
  handOver(file: ExportedFile, to: Destination): void;
} {
  const { files, sharing, printer } = useServices();
  const { inspections } = useStorage();
  const { inspectionId } = useOpenInspection();
  const { mutate, isPending } = useMutation({
    async mutationFn({ file, to }: { file: ExportedFile; to: Destination }) {
      const uri = await files.uri(file.path);
      if (to === 'preview') return printer.preview(uri);
      const { lateWarnings = [], ...shared } = file;
      await sharing.share({ ...shared, uri });
      if (lateWarnings.length === 0) return;
      await inspections.update(inspectionId, (now) =>
        now.status === 'signed'
          ? [{ kind: 'addendum', addendum: withSharedWarnings(now.addendum, lateWarnings) }]
          : [],
      );
    },
    onError: useFailureToast(t('files.notOpened')),
  });
  return { open: isPending, handOver: (file, to) => mutate({ file, to }) };
}
