import { Platform } from 'react-native';
import { nativeError } from '../../test/native/expoModules';
import {
  contentOf,
  disk,
  documentPicker,
  fileSystem,
  namesIn,
  outside,
  putFile,
  putInCache,
  uriOf,
} from '../../test/native/fileSystem';
import '../../test/native/sqlite';
import { phoneBackupPickers } from './backupPickers';
import { phoneDatabases } from './database';
import { phoneFiles } from './files';

const onIos = Platform.OS === 'ios';
const bytes = (text: string) => new Uint8Array(Buffer.from(text));

afterEach(() => expect(disk.openHandles).toBe(0));

describe('files', () => {
  it('writes into new folders, overwrites with less, and reads back', async () => {
    await phoneFiles.write('a/b/note', bytes('a longer first text'));
    await phoneFiles.write('a/b/note', bytes('tread'));
    expect(await phoneFiles.read('a/b/note')).toEqual(bytes('tread'));
    expect(await phoneFiles.readBase64('a/b/note')).toBe(btoa('tread'));
    expect(await phoneFiles.readPart('a/b/note', 3, 10)).toEqual(bytes('ad'));
    expect(await phoneFiles.size('a/b/note')).toBe(5);
  });

  it.each(['Škoda Octavia.pdf', 'Job #4 100%?.pdf', 'a%20b.pdf', 'Civic [EX] ^|.pdf', '日産.zip'])(
    'keeps the name %s',
    async (name) => {
      await phoneFiles.adopt(putInCache('report'), `cache/out/${name}`);
      expect(namesIn('Caches/cache/out')).toEqual([name]);
      expect(await phoneFiles.list('cache/out')).toEqual([name]);
      expect(String(contentOf(await phoneFiles.uri(`cache/out/${name}`)))).toBe('report');
    },
  );

  it('moves a file out of the cache, over an older one', async () => {
    await phoneFiles.write('data/photo', bytes('old'));
    await phoneFiles.adopt(putInCache('new'), 'data/photo');
    expect(await phoneFiles.read('data/photo')).toEqual(bytes('new'));
    expect(namesIn('Caches')).toEqual([]);
  });

  it('removes files and folders, and takes what is absent calmly', async () => {
    for (const path of ['kept', 'gone', 'folder/inner']) await phoneFiles.write(path, bytes('x'));
    for (const path of ['gone', 'folder', 'never']) await phoneFiles.remove(path);
    expect(await phoneFiles.list('')).toEqual(['kept']);
    expect(await phoneFiles.list('folder')).toEqual([]);
    expect(await phoneFiles.size('gone')).toBeNull();
    await expect(phoneFiles.readPart('gone', 0, 1)).rejects.toMatchObject({ code: 'ENOENT' });
  });

  it('reports a full disk', async () => {
    const writer = await phoneFiles.openWriter('photos.zip');
    await writer.write(bytes('one '));
    await writer.write(bytes('two'));
    disk.full = true;
    await expect(writer.write(bytes('three'))).rejects.toThrow('No space');
    await expect(phoneFiles.write('plan', bytes('x'))).rejects.toThrow('No space');
    await writer.close();
    expect(await phoneFiles.read('photos.zip')).toEqual(bytes('one two'));
  });

  it('counts the space that the system frees on demand', async () => {
    expect(await phoneFiles.freeBytes()).toBe(22e9);
  });
});

describe('backup pickers', () => {
  const pickers = phoneBackupPickers();
  const pick = (uri: string) => {
    documentPicker.getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });
    return pickers.pickSource();
  };

  it('appends to a new file in the chosen folder, and can take it away again', async () => {
    const target = await pickers.createTarget('backup.tar');
    await target.append(bytes('one '));
    await target.append(bytes('two'));
    expect(await target.finish()).toBe(7);
    expect(String(contentOf(outside('backup.tar')))).toBe('one two');
    await target.discard();
    expect(namesIn('outside')).toEqual([]);
  });

  it('never writes over an older backup', async () => {
    const older = putFile(outside('backup.tar'), 'older');
    const writing = pickers.createTarget('backup.tar').then((file) => file.append(bytes('newer')));
    await (onIos ? expect(writing).rejects.toMatchObject({ code: 'EEXIST' }) : writing);
    expect(String(contentOf(older))).toBe('older');
  });

  it('shows a full disk, as an error or a short file', async () => {
    const target = await pickers.createTarget('backup.tar');
    disk.full = true;
    const appending = target.append(bytes('lost'));
    await (onIos ? expect(appending).rejects.toThrow('No space') : appending);
    expect(await target.finish()).toBe(0);
  });

  it('tells a cancelled picker from one that failed', async () => {
    const cancel = onIos ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    fileSystem.pickDirectoryAsync.mockRejectedValueOnce(nativeError(cancel));
    expect(await pickers.createTarget('backup.tar')).toBeNull();
    fileSystem.pickDirectoryAsync.mockRejectedValueOnce(nativeError('ERR_MISSING_PERMISSION'));
    await expect(pickers.createTarget('backup.tar')).rejects.toThrow('MISSING_PERMISSION');

    documentPicker.getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await pickers.pickSource()).toBeNull();
    documentPicker.getDocumentAsync.mockRejectedValueOnce(nativeError('ERR_PICKING_IN_PROGRESS'));
    await expect(pickers.pickSource()).rejects.toThrow('IN_PROGRESS');
  });

  it('reads again once when a handle is closed under it', async () => {
    const source = await pick(putFile(outside('backup.tar'), 'archive'));
    expect(source.size).toBe(7);
    disk.handlesToCollect = 1;
    expect(await source.read(3, 4)).toEqual(bytes('hive'));
    disk.handlesToCollect = 2;
    await expect(source.read(0, 1)).rejects.toThrow('UNABLE_TO_READ');
  });

  it('deletes the picker’s copy, and never the user’s own file', async () => {
    for (const uri of [outside('backup.tar'), uriOf('tmp/app.treadmark-Inbox/backup.tar')]) {
      await (await pick(putFile(uri, 'archive'))).release();
    }
    expect(namesIn('outside')).toEqual(['backup.tar']);
    expect(namesIn('tmp/app.treadmark-Inbox')).toEqual([]);
    expect(documentPicker.getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
  });
});

describe('databases', () => {
  it('carries rows through a snapshot into another folder', async () => {
    const first = await phoneDatabases.open('data-1');
    await first.query('CREATE TABLE notes (note, depth)');
    await first.query('INSERT INTO notes VALUES (?, ?), (?, ?)', ["it's worn", 3.5, '日産', null]);
    await first.snapshot('cache/backup/snapshot.db');
    await first.snapshot('cache/backup/snapshot.db');
    await first.close();
    await phoneDatabases.remove('data-1');
    expect(namesIn('Documents/data-1')).toEqual([]);

    await phoneDatabases.adopt('cache/backup/snapshot.db', 'data-2');
    const second = await phoneDatabases.open('data-2');
    expect(await second.query('SELECT * FROM notes')).toEqual([
      { note: "it's worn", depth: 3.5 },
      { note: '日産', depth: null },
    ]);
    await second.close();
  });

  it('leaves the log of a database that is cut short, until another takes its place', async () => {
    const sound = await phoneDatabases.open('data-1');
    await sound.query('CREATE TABLE notes (note)');
    await sound.snapshot('cache/snapshot.db');
    await sound.close();
    const { main, log } = await phoneDatabases.filesOf('data-1');
    await phoneFiles.write(main, bytes(''));
    await phoneFiles.write(log, bytes('latest changes'));

    await expect(phoneDatabases.open('data-1')).rejects.toThrow('cut short');
    expect(await phoneFiles.read(log)).toEqual(bytes('latest changes'));
    await phoneDatabases.adopt('cache/snapshot.db', 'data-1');
    expect(namesIn('Documents/data-1')).toEqual(['treadmark.db']);
  });

  it('keeps the reason that a write was refused, and takes that write again', async () => {
    const { query, close } = await phoneDatabases.open('data-1');
    await query('CREATE TABLE notes (note NOT NULL)');
    const add = (note) => query('INSERT INTO notes VALUES (?)', [note]);
    await add('first');
    await expect(add(null)).rejects.toThrow('NOT NULL');
    await add('second');
    await add('third');
    expect(await query('SELECT group_concat(note) AS notes FROM notes')).toEqual([
      { notes: 'first,second,third' },
    ]);
    await close();
  });
});
