import UPNG from '@pdf-lib/upng';
import { NativeModules, Platform } from 'react-native';
import { fakeNativeHalf, nativeError } from './expoModules';
import { contentOf, disk, putInCache } from './fileSystem';

/** A picture of one colour, as red, green, blue and opacity. */
export interface Bitmap {
  width: number;
  height: number;
  colour: number[];
  /** Its pixels lie on their side, under a rotation tag. */
  turned?: boolean;
  lines?: string[];
}

const JPEG_START = Buffer.from([0xff, 0xd8]);

/** A real PNG. */
export function png({ width, height, colour }: Bitmap): string {
  const pixels = new Uint8Array(width * height * 4).map((_, at) => colour[at % 4]);
  return putInCache(new Uint8Array(UPNG.encode([pixels.buffer], width, height, 0)));
}

/** Starts as a JPEG does, then describes the picture. */
export function jpeg(bitmap: Partial<Bitmap>): string {
  const whole = { width: 4000, height: 3000, colour: [9, 9, 9, 255], ...bitmap };
  return putInCache(Buffer.concat([JPEG_START, Buffer.from(JSON.stringify(whole))]));
}

export function decode(uri: string): Bitmap {
  const bytes = contentOf(uri);
  if (bytes.indexOf(JPEG_START) === 0) return JSON.parse(bytes.subarray(2).toString());
  if (bytes.indexOf('PNG') !== 1) throw nativeError('ERR_IMAGE_LOADING_FAILED');
  const image = UPNG.decode(new Uint8Array(bytes).buffer);
  const colour = [...new Uint8Array(UPNG.toRGBA8(image)[0]).slice(-4)];
  return { width: image.width, height: image.height, colour };
}

function opaque([red, green, blue, opacity]: number[]): number[] {
  const ground = Platform.OS === 'ios' ? 255 : 0;
  const blend = (value: number) => Math.round(ground + ((value - ground) * opacity) / 255);
  return [...[red, green, blue].map(blend), 255];
}

export const manipulator = { unreleased: 0, widths: [] as number[] };
beforeEach(() => void Object.assign(manipulator, { unreleased: 0, widths: [] }));

function shared<Members>(members: Members) {
  manipulator.unreleased++;
  return { ...members, release: () => manipulator.unreleased-- };
}

function imageRef(bitmap: Bitmap) {
  const { width, height, colour } = bitmap;
  return shared({
    width,
    height,
    async saveAsync({ format }: { format: string }) {
      if (disk.full) throw nativeError('ERR_IMAGE_WRITE_FAILED');
      const uri = format === 'png' ? png(bitmap) : jpeg({ ...bitmap, colour: opaque(colour) });
      return { uri, width, height };
    },
  });
}

fakeNativeHalf('ExpoImageManipulator', {
  manipulate(uri: string) {
    let resized = {};
    return shared({
      resize(size: { width: number }) {
        manipulator.widths.push(size.width);
        resized = size;
      },
      async renderAsync() {
        const { turned, ...stored } = decode(uri);
        const upright = turned && { width: stored.height, height: stored.width };
        return imageRef({ ...stored, ...upright, ...resized });
      },
    });
  },
});

export const imagePicker = fakeNativeHalf('ExponentImagePicker', {
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: Platform.OS === 'android' ? jest.fn() : undefined,
});

/** Each platform is built with one reader. Only ML Kit is told of a rotation tag. */
export const readLines = jest.fn(async ({ lines = [], turned }: Bitmap) =>
  turned && Platform.OS === 'ios' ? [] : lines,
);
if (Platform.OS === 'ios') {
  fakeNativeHalf('ExpoTextExtractor', {
    extractTextFromImage: async (path: string) => readLines(decode(`file://${path}`)),
  });
} else {
  NativeModules.TextRecognition = {
    recognize: async (uri: string) => ({ text: (await readLines(decode(uri))).join('\n') }),
  };
}
