import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { idSchema } from '../../domain/basics/id';
import { readJson } from '../../domain/basics/storedJson';
import { type Photo, photoSchema } from '../../domain/topics/photos/photo';
import type { Files } from '../../services/files';
import { createTaskQueue } from '../taskQueue';

const noteSchema = photoSchema
  .omit({ sha256: true, bytes: true, marks: true, caption: true })
  .extend({ inspectionId: idSchema });
export type PhotoNote = z.infer<typeof noteSchema>;

/**
 * A small file for each photo whose row is not written yet, which says where the photo belongs.
 * Launch lists this one folder, however many inspections there are. A note that cannot be written
 * never costs the photo.
 */
export class PhotoNotes {
  readonly unsaved = createStore<PhotoNote[]>(() => []);
  private readonly enqueue = createTaskQueue();

  constructor(
    private readonly files: Files,
    private readonly folder: string,
  ) {}

  keep(note: PhotoNote): Promise<void> {
    this.watch(note);
    const bytes = new TextEncoder().encode(JSON.stringify(note));
    return this.enqueue(() =>
      this.files.write(`${this.folder}/${note.id}`, bytes).catch(async () => {
        if (note.deleted) await this.remove(note.id);
      }),
    );
  }

  /** Counts the photo as unsaved until its note is dropped. */
  watch(note: PhotoNote): void {
    this.unsaved.setState([...this.besides(note.id), note], true);
  }

  /** A photo that is deleted before its row is written must not come back. */
  follow({ id, deleted }: Photo): void {
    const note = this.unsaved.getState().find((one) => one.id === id);
    if (note && note.deleted !== deleted) void this.keep({ ...note, deleted });
  }

  async drop(photoId: string): Promise<void> {
    const others = this.besides(photoId);
    if (others.length === this.unsaved.getState().length) return;
    this.unsaved.setState(others, true);
    await this.enqueue(() => this.remove(photoId));
  }

  /** A note is written before its photo's file, so one that was cut short stands for nothing. */
  left(): Promise<PhotoNote[]> {
    return this.enqueue(async () => {
      const notes: PhotoNote[] = [];
      for (const name of await this.files.list(this.folder)) {
        const text = new TextDecoder().decode(await this.files.read(`${this.folder}/${name}`));
        const note = readJson(noteSchema, text);
        if (note) notes.push(note);
        else await this.remove(name);
      }
      return notes;
    });
  }

  private besides(photoId: string): PhotoNote[] {
    return this.unsaved.getState().filter(({ id }) => id !== photoId);
  }

  private remove(name: string): Promise<void> {
    return this.files.remove(`${this.folder}/${name}`).catch(() => undefined);
  }
}
