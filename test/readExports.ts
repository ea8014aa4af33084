import JSZip from 'jszip';
import { createHash } from 'node:crypto';
import Papa from 'papaparse';

export function sha256(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Rows by column name. Throws on a ragged row or a stray quote. */
export function readCsv(bytes: Uint8Array) {
  const { data, errors } = Papa.parse<Record<string, string>>(Buffer.from(bytes).toString(), {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  });
  if (errors.length > 0) throw new Error(JSON.stringify(errors));
  return data;
}

/** Every file by name, with its checksum verified, and the manifest's rows apart. */
export async function readZip(bytes: Uint8Array) {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const files: Record<string, Buffer> = {};
  for (const file of Object.values(zip.files)) {
    files[file.unsafeOriginalName ?? file.name] = await file.async('nodebuffer');
  }
  const { 'manifest.csv': manifest, ...listed } = files;
  return { files: listed, manifest: readCsv(manifest) };
}
