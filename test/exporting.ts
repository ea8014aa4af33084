import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Edit } from '../src/domain/inspection/edits';
import { Exporter } from '../src/exports/exporter';
import type { ExportKind } from '../src/exports/exportKinds';
import type { Printer } from '../src/services/printer';
import { signInspection } from '../src/storage/inspections/signInspection';
import { readyToSign, settings, smallTemplate } from './drafts';
import { startWith, testStorage } from './testStorage';

export const HOSTILE_TEXTS = [
  '<script>alert(1)</script>',
  '=1+1',
  '=SUM(A1)\nsecond line',
  '@cmd',
  '+1 555 0100',
  '-2+3',
  'He said "fine", twice',
  'one\r\ntwo\nthree',
  '../../etc/passwd',
  'C:\\CON\\a|b?*%23#.',
  'Citroën façade',
  '修復歴あり',
];

/** An inspection on an empty phone, with an exporter and ways to see what that leaves behind. */
export async function exporting(edits: Edit[] = [], template = smallTemplate) {
  const storage = await testStorage();
  const { root } = storage.services;
  const id = await startWith(storage, [readyToSign, ...edits], template);
  const printer = { toPdf: jest.fn(), preview: jest.fn() };
  const exporter = new Exporter(storage, printer as unknown as Printer);
  return {
    storage,
    id,
    printer,
    exporter,
    sign: () => signInspection(storage, id, settings),
    async bytesOf(kind: ExportKind) {
      const { files } = await exporter.make(id, kind);
      return readFileSync(join(root, files[0].path));
    },
    namesOnDisk: () =>
      readdirSync(root, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile() && entry.parentPath.startsWith(join(root, 'cache')))
        .map(({ name }) => name)
        .sort(),
  };
}
