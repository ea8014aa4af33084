import { z } from 'zod';
import { UserError } from '../domain/basics/userError';
import { t } from '../i18n';
import { isPhotoPath } from '../storage/photos/paths';
import { type Loss, lossSchema } from './losses';

// A backup is a tar file: the header, the database in pieces, the photos, and the manifest.

export const BACKUP_FORMAT = 1;
export const HEADER_NAME = 'treadmark-backup.json';
export const MANIFEST_NAME = 'manifest.json';

/** A phone can hash only what it holds in memory, so the database travels in pieces. */
export const PIECE_BYTES = 4 * 1024 * 1024;

export function pieceName(index: number): string {
  return `database/${String(index).padStart(5, '0')}`;
}

export function isOriginalPhoto(name: string): boolean {
  return isPhotoPath(name) && name.startsWith('photos/') && name.endsWith('.jpg');
}

export const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  createdAt: z.iso.datetime({ offset: true }),
  /** Of the database and the photos together. */
  bytes: z.number(),
});
export type Header = z.infer<typeof headerSchema>;

export const manifestSchema = z.object({
  files: z.array(z.object({ name: z.string(), bytes: z.number(), sha256: z.string() })),
  /** Photos that were missing or altered before the backup was made. */
  alreadyLost: z.array(z.object({ name: z.string(), damage: z.enum(['missing', 'altered']) })),
  /** Photo files whose rows are gone. */
  strays: z.array(z.string()).default([]),
  /** All that was found damaged when the backup was made. Release 1 did not look. */
  losses: z.array(lossSchema).optional(),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function photoLosses({ alreadyLost }: Manifest): Loss[] {
  return alreadyLost.map(({ name, damage }) => {
    const [, inspectionId, photoId] = name.split(/[/.]/);
    return { kind: damage, inspectionId, photoId };
  });
}

type Refusal =
  | 'notBackup'
  | 'newer'
  | 'truncated'
  | 'altered'
  | 'missingFile'
  | 'foreignFile'
  | 'damagedDatabase'
  | 'signedChanged'
  | 'unlocked';

export class RefusedBackupError extends UserError {
  constructor(
    readonly refusal: Refusal,
    cause?: unknown,
  ) {
    super(t(`backup.refusal.${refusal}`), { cause });
  }
}
