import { formatDateTime } from '../../domain/basics/text/dates';
import { dotted } from '../../domain/basics/text/phrases';
import type { SignedInspection } from '../../domain/record/inspection';
import { reportAddendum } from '../../domain/report/reportAddendum';
import { lateWarnings } from '../../domain/topics/recalls/lateWarnings';
import { t } from '../../i18n';
import { partOf } from '../../storage/progress';
import type { ExportJob, ExportResult } from '../exportJob';
import type { PdfLayout } from './content';
import { fullReport } from './fullReport';
import { vinText } from './parts/identity';
import { loadPictures } from './pictures';
import { printPages } from './printPages';
import { stampPages } from './stamp';
import { summary } from './summary';

/** How much of the work is done once the photos are checked, and once the pages are printed. */
const LOADED = 0.4;
const PRINTED = 0.9;

/** What every page says of the signature. */
function standing(signed: SignedInspection | null): { status: string; watermark: string } {
  if (!signed) return { status: t('report.unsigned'), watermark: t('report.watermark') };
  if (signed.altered) {
    return { status: t('damage.alteredStatus'), watermark: t('damage.alteredWatermark') };
  }
  if (signed.replacedAt) {
    const status = t('corrections.replacedOn', { date: formatDateTime(signed.replacedAt) });
    return { status, watermark: t('corrections.replacedMark') };
  }
  const date = formatDateTime(signed.record.signedAt);
  const words = signed.record.report.correction ? 'files.correction.signedOn' : 'common.signedOn';
  return { status: t(words, { date }), watermark: '' };
}

export async function exportPdf(job: ExportJob, layout: PdfLayout): Promise<ExportResult> {
  const { storage, inspection, report } = job;
  const { files } = storage.services;
  const signed = inspection.status === 'signed' ? inspection : null;
  const addendum = signed && reportAddendum(signed.addendum);
  const pictures = await loadPictures(storage, report, layout.photos(report), (fraction) =>
    job.progress(fraction * LOADED),
  );

  const path = `${job.basePath}.pdf`;
  const pages = layout.pages({ report, signed, addendum, pictures });
  const progress = partOf(job.progress, LOADED, PRINTED);
  const printed = await printPages({ ...job, progress }, pages);
  await job.progress(PRINTED);

  const { status, watermark } = standing(signed);
  const stamped = await stampPages(printed, {
    title: dotted(layout.title, report.vehicle.title),
    author: report.inspector.name,
    footer: [vinText(report.vehicle), status, t('report.madeWith')],
    watermark,
  });
  await files.write(path, stamped.bytes);
  return {
    paths: [path],
    pages: stamped.pages,
    damaged: pictures.damaged,
    lateWarnings: lateWarnings(signed?.addendum ?? {}),
  };
}

export function exportFullPdf(job: ExportJob): Promise<ExportResult> {
  return exportPdf(job, fullReport);
}

export function exportSummaryPdf(job: ExportJob): Promise<ExportResult> {
  return exportPdf(job, summary);
}
