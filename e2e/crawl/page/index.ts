import { journal, keepJournal } from './journal';
import { watchNavigator } from './navigator';
import { Visit } from './visit';
import { watchActivity } from './waiting';

declare global {
  var visitState: () => Visit;
}

/** Counted beside the knobs, so that a step that is replayed makes the same ids again. */
function countIds() {
  crypto.randomUUID = () => {
    localStorage.ids = Number(localStorage.ids ?? 0) + 1;
    return `${localStorage.ids.padStart(8, '0')}-0000-4000-8000-000000000000`;
  };
}

/** The rows of a deleted inspection are put back, and need their photos. */
function sparePhotos() {
  const { removeEntry } = FileSystemDirectoryHandle.prototype;
  FileSystemDirectoryHandle.prototype.removeEntry = async function (name, options) {
    const folders = await (await navigator.storage.getDirectory()).resolve(this);
    const isPhoto = /\/photos\/[^/]+(\/.+\.jpg)?$/.test([...folders!, name].join('/'));
    if (journal.recording || !isPhoto) await removeEntry.call(this, name, options);
  };
}

/** A link to a file ends when the file is written again, as a replayed photo's is. */
function linkToCopies() {
  const { getFile } = FileSystemFileHandle.prototype;
  FileSystemFileHandle.prototype.getFile = async function () {
    const file = await getFile.call(this);
    return file.type === 'image/jpeg'
      ? new File([await file.arrayBuffer()], file.name, file)
      : file;
  };
}

// A blank page, between two launches, has no storage.
if (location.protocol === 'http:') {
  countIds();
  sparePhotos();
  linkToCopies();
  watchActivity();
  watchNavigator();
  keepJournal();
  // A link leads out of the app, where the crawl has no business.
  window.open = () => null;
  globalThis.visitState = () => new Visit();
}
