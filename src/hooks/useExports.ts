import { useMutation } from '@tanstack/react-query';
import { withSharedWarnings } from '../domain/topics/recalls/lateWarnings';
import { type Exported, type ExportedFile, Exporter } from '../exports/exporter';
import type { ExportKind } from '../exports/exportKinds';
import { t } from '../i18n';
import { useServices, useStorage } from '../providers/services';
import type { Storage } from '../storage/storage';
import { useFailureToast } from './useFailureToast';
import { type FileMaker, useFileMaker } from './useFileMaker';
import { useInspection, useOpenInspection } from './useInspection';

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

export function useExportMaker(): FileMaker<ExportKind, Exported> {
  const exporter = useExporter();
  const { inspectionId } = useOpenInspection();
  return useFileMaker((kind, progress) => exporter.make(inspectionId, kind, progress));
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
