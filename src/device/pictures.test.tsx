import { nativeError } from '../../test/native/expoModules';
import { disk, namesIn, outside, putFile, putInCache } from '../../test/native/fileSystem';
import { decode, imagePicker, jpeg, manipulator, png, readLines } from '../../test/native/pictures';
import { CACHE_FOLDER } from '../services/files';
import { pickLogo } from '../storage/photos/pickLogo';
import { consume, phoneFiles } from './files';
import { phoneImages } from './images';
import { phonePhotoLibrary } from './photoLibrary';
import { phoneTextRecognition } from './textRecognition';

const quality = 0.7;

afterEach(() => expect(manipulator.unreleased).toBe(0));

describe('images', () => {
  it('shrinks by at most half at a time', async () => {
    await phoneImages.encode(jpeg({ width: 4000, height: 3000 }), { quality, longEdge: 480 });
    expect(manipulator.widths).toEqual([2000, 1000, 500, 480]);
  });

  it.each([
    ['a photo', { width: 4032, height: 3024 }, [800, 600]],
    ['a turned photo', { width: 4032, height: 3024, turned: true }, [600, 800]],
    ['a thin strip', { width: 9000, height: 2 }, [800, 1]],
    ['a small picture', { width: 300, height: 200 }, [300, 200]],
  ])('fits %s within the long edge', async (_name, bitmap, size) => {
    const { width, height } = await phoneImages.encode(jpeg(bitmap), { quality, longEdge: 800 });
    expect([width, height]).toEqual(size);
  });

  it.each([
    ['clear', [0, 0, 0, 0], [255, 255, 255, 255]],
    ['half-clear', [200, 0, 0, 128], [227, 127, 127, 255]],
    ['solid', [0, 0, 0, 255], [0, 0, 0, 255]],
  ])('lays a %s PNG on white, and leaves no working copy', async (_name, colour, onWhite) => {
    const size = { width: 300, height: 40 };
    const source = png({ ...size, colour });
    const { uri } = await phoneImages.encode(source, { quality });
    expect(decode(uri)).toEqual({ ...size, colour: onWhite });
    expect(decode(source).colour).toEqual(colour);
    expect(namesIn('Caches')).toHaveLength(2);
  });

  it('reports a file that is no picture, and a full disk', async () => {
    await expect(phoneImages.encode(putInCache(''), { quality })).rejects.toThrow('LOADING_FAILED');
    disk.full = true;
    await expect(phoneImages.encode(jpeg({}), { quality })).rejects.toThrow('WRITE_FAILED');
  });
});

describe('the photo library', () => {
  const picked = { canceled: false, assets: [{ uri: 'file:///a.jpg', fileSize: 12 }] };
  const photos = [{ uri: 'file:///a.jpg', bytes: 12 }];

  it('gives what was picked, nothing on cancel, and the error on a failure', async () => {
    imagePicker.launchImageLibraryAsync
      .mockResolvedValueOnce(picked)
      .mockResolvedValueOnce({ canceled: true, assets: null })
      .mockRejectedValueOnce(nativeError('ERR_FAILED_TO_READ_IMAGE'));
    expect(await phonePhotoLibrary.pick()).toEqual(photos);
    expect(await phonePhotoLibrary.pick()).toEqual([]);
    await expect(phonePhotoLibrary.pick()).rejects.toThrow('FAILED_TO_READ');
    expect(imagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      preferredAssetRepresentationMode: 'compatible',
    });
  });

  it('recovers only what Android kept', async () => {
    const pending = imagePicker.getPendingResultAsync
      ?.mockResolvedValueOnce(picked)
      .mockResolvedValueOnce(null)
      .mockResolvedValueOnce({ code: 'ERR_FAILED_TO_READ_FILE', message: '' });
    expect(await phonePhotoLibrary.recoverPicked()).toEqual(pending ? photos : []);
    expect(await phonePhotoLibrary.recoverPicked()).toEqual([]);
    expect(await phonePhotoLibrary.recoverPicked()).toEqual([]);
  });

  it('deletes the picker’s copy, and never the user’s own picture', async () => {
    putFile(outside('own.jpg'), 'picture');
    const copy = jpeg({});
    for (const uri of [copy, copy, 'content://documents/own.jpg']) {
      await phonePhotoLibrary.release({ uri, bytes: 1 });
    }
    expect(namesIn('Caches')).toEqual([]);
    expect(namesIn('outside')).toEqual(['own.jpg']);
  });
});

describe('a logo', () => {
  const services = { images: phoneImages, files: phoneFiles, hashes: { newId: () => 'new' } };

  function pick(uri: string) {
    imagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri }] });
    return pickLogo(services, phonePhotoLibrary);
  }

  afterEach(async () => {
    expect(namesIn('Caches').filter((name) => name !== CACHE_FOLDER)).toEqual([]);
    expect(await phoneFiles.list(CACHE_FOLDER)).toEqual([]);
  });

  it('is picked alone, shrunk and laid on white', async () => {
    const { base64, ...size } = await pick(png({ width: 1000, height: 50, colour: [0, 0, 0, 0] }));
    expect(size).toEqual({ width: 400, height: 20 });
    const printed = putInCache(Buffer.from(base64, 'base64'));
    expect(await consume(printed, async (uri) => decode(uri))).toEqual({
      ...size,
      colour: [255, 255, 255, 255],
    });
    expect(imagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsMultipleSelection: false }),
    );
  });

  it('is refused when it is no picture', async () => {
    await expect(pick(putInCache('words'))).rejects.toThrow('could not be read as a picture');
  });
});

describe('text recognition', () => {
  afterEach(() => expect(namesIn('Caches')).toEqual([]));

  it('reads a plate from a phone held upright, and keeps no picture', async () => {
    const plate = jpeg({ turned: true, lines: ['VIN', '2HGFC2F61KH541938'] });
    expect(await phoneTextRecognition.read(plate)).toBe('VIN\n2HGFC2F61KH541938');
  });

  it('tells a picture with no text from a reader that failed', async () => {
    expect(await phoneTextRecognition.read(jpeg({}))).toBe('');
    readLines.mockRejectedValueOnce(new Error('Text recognition failed'));
    await expect(phoneTextRecognition.read(jpeg({}))).rejects.toThrow('recognition failed');
  });
});
