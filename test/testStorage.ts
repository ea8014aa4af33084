import { randomBytes, randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Subject } from '../src/domain/basics/subject';
import type { Edit } from '../src/domain/inspection/edits';
import { startInspection } from '../src/storage/inspections/startInspection';
import { openStorage } from '../src/storage/openStorage';
import { addPhoto } from '../src/storage/photos/addPhoto';
import type { Storage } from '../src/storage/storage';
import { settings, smallTemplate } from './drafts';
import { type NodeServices, nodeServices } from './nodeServices';
import { scratchFolder } from './scratchFolder';

const cleanUps: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

/** An empty phone, removed after the test. */
export function testServices(): NodeServices {
  const root = scratchFolder();
  cleanUps.push(() => rmSync(root, { recursive: true, force: true, maxRetries: 5 }));
  return nodeServices(root);
}

/** Opening the same services again is a relaunch. */
export async function testStorage(services = testServices()) {
  const storage = await openStorage(services, new Map());
  cleanUps.push(() => storage.close());
  return storage as Storage & { services: NodeServices };
}

export async function startWith(storage: Storage, edits: Edit[] = [], template = smallTemplate) {
  const id = await startInspection(storage, template, settings);
  edits.forEach((edit) => storage.inspections.edit(id, edit));
  await storage.queue.flush();
  return id;
}

export function takePhoto(
  storage: Storage & { services: NodeServices },
  inspectionId: string,
  subject: Subject,
  content: Uint8Array = randomBytes(2000),
) {
  const uri = join(storage.services.root, `${randomUUID()}.jpg`);
  writeFileSync(uri, content);
  return addPhoto(storage, { inspectionId, subject }, { uri, width: 4000, height: 3000 });
}
