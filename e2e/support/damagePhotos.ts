import type { Inspector } from './inspector';

/** Removes one subject's photo file and overwrites another's, behind the app's back. */
export async function damagePhotos(app: Inspector, subjects: { missing: string; altered: string }) {
  for (const [damage, subject] of Object.entries(subjects)) {
    const [photo] = await app.sql(
      `SELECT id, inspection_id FROM photos WHERE subject = '${subject}'`,
    );
    await app.page.evaluate(
      ([{ id, inspection_id }, missing]) => {
        const { photoFiles, services } = treadmark.storage;
        const path = photoFiles.original(inspection_id, id);
        return missing
          ? services.files.remove(path)
          : services.files.write(path, new Uint8Array(9));
      },
      [photo, damage === 'missing'],
    );
  }
}
