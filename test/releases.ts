import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { unpackTar } from 'modern-tar';
import type { SignedInspection } from '../src/domain/record/inspection';
import { reportAddendum } from '../src/domain/report/reportAddendum';
import { Exporter } from '../src/exports/exporter';
import { fullReport } from '../src/exports/pdf/fullReport';
import type { Storage } from '../src/storage/storage';
import { testServices, testStorage } from './testStorage';

// Each release wrote its own folder in test/releases, which is never regenerated.

export const RELEASED_IDS = ['signed', 'draft'].flatMap((status) =>
  ['sedan', 'pickup', 'ev', 'classic', 'motorcycle', 'import'].map((name) => `${name}-${status}`),
);

export function unzipped(name: string) {
  return new Uint8Array(gunzipSync(readFileSync(`test/releases/${name}.tar.gz`)));
}

/** Today's app, launched on the data folder that the release left on a phone. */
export async function upgradedPhone(format: string) {
  const services = testServices();
  for (const { header, data } of await unpackTar(unzipped(`${format}/phone`))) {
    if (header.type !== 'file') continue;
    mkdirSync(dirname(join(services.root, header.name)), { recursive: true });
    writeFileSync(join(services.root, header.name), data!);
  }
  return testStorage(services);
}

export async function exported(storage: Storage, id: string, kind: 'data' | 'photos') {
  const { files } = await new Exporter(storage, null as never).make(id, kind);
  return storage.services.files.read(files[0].path);
}

/** What the full report hands to the printer, less its pictures. */
export function printedHtml(signed: SignedInspection) {
  const { report } = signed.record;
  const pictures = { jpegs: new Map(), damaged: [] };
  return fullReport
    .pages({ report, signed, addendum: reportAddendum(signed.addendum), pictures })
    .map(({ text }) => text)
    .join('');
}
