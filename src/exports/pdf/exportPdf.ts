import type { ReportItem } from '../../domain/items/reportItem';
import { SIGNATURE_BOX } from '../../domain/signing/signoff';
import { formatPoints, formatScore } from '../../domain/text/numbers';
import { dotted } from '../../domain/text/phrases';
import { t } from '../../i18n';
import type { ExportJob, ExportResult } from '../exportJob';
import { type Html, html } from './html';

export async function exportFullPdf({
  storage,
  printer,
  report,
  basePath,
  progress,
}: ExportJob): Promise<ExportResult> {
  const { files } = storage.services;
  const pictures = new Map<string, string>();
  for (const { id, number } of report.photos) {
    pictures.set(
      id,
      await files.readBase64(await storage.photoFiles.copy(report.inspectionId, id, 800)),
    );
    await progress(number / report.photos.length);
  }
  const itemHtml = (item: ReportItem): Html =>
    html`<p>
        <b>${item.title}</b>
        ${dotted(t(`findings.outcome.${item.outcome}`), item.measured, item.limit, item.note)}
      </p>
      ${item.photos.map(({ id }) => html`<img height="160" src="data:image/jpeg;base64,${pictures.get(id)}" />`)}`;
  const page = html`<!doctype html><meta charset="utf-8" />
    <body style="font-family: sans-serif">
      <h1>${report.vehicle.title}</h1>
      <p>${report.vehicle.vin}</p>
      <h2>${formatScore(report.score)}</h2>
      ${report.sections.map(
        (section) =>
          html`<h2>${section.title}</h2>
            ${section.items.map(itemHtml)}`,
      )}
      <h2>Score = 100 − Σ (finding penalty × section weight)</h2>
      ${report.breakdown.map((line) => html`<p>${line.title} ${formatPoints(line.points)}</p>`)}
      <p>${report.signoff.reason}</p>
      <svg width="300" viewBox="0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}">
        <path d="${report.signoff.signature}" fill="none" stroke="black" />
      </svg>
    </body>`;
  const path = `${basePath}.pdf`;
  await files.adopt(await printer.toPdf(page.text), path);
  return { paths: [path], damaged: [] };
}

export function exportSummaryPdf(job: ExportJob): Promise<ExportResult> {
  return exportFullPdf(job);
}
