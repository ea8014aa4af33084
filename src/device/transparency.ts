import UPNG from '@pdf-lib/upng';
import { File, FileMode } from 'expo-file-system';
import { SaveFormat } from 'expo-image-manipulator';
import { consume, readPart, withHandle } from './files';
import { redraw } from './redraw';

const JPEG_START = [0xff, 0xd8];
const FULL = 255;
/** Pixels are slow to read in JavaScript, so a screenshot is cleared by a small copy. */
const PROBE_EDGE = 256;

/** Four bytes a pixel: red, green, blue and opacity. */
async function pixelsOf(pngUri: string): Promise<Uint8Array<ArrayBuffer>> {
  const [frame] = UPNG.toRGBA8(UPNG.decode(await new File(pngUri).arrayBuffer()));
  return new Uint8Array(frame as ArrayBuffer);
}

function layOnWhite(pixels: Uint8Array): void {
  for (let alpha = 3; alpha < pixels.length; alpha += 4) {
    const opacity = (pixels[alpha] as number) / FULL;
    if (opacity === 1) continue;
    for (let colour = alpha - 3; colour < alpha; colour++) {
      pixels[colour] = Math.round(FULL - (FULL - (pixels[colour] as number)) * opacity);
    }
    pixels[alpha] = FULL;
  }
}

export async function isTransparent(uri: string): Promise<boolean> {
  const start = await readPart(new File(uri), 0, JPEG_START.length);
  if (JPEG_START.every((byte, at) => start[at] === byte)) return false;
  const probe = await redraw(uri, PROBE_EDGE, { format: SaveFormat.PNG });
  return (await consume(probe.uri, pixelsOf)).some((value, at) => at % 4 === 3 && value < FULL);
}

/** Hands `read` a working copy of the picture, shrunk and then laid on white. */
export async function withCopyOnWhite<Result>(
  uri: string,
  longEdge: number,
  read: (uri: string) => Promise<Result>,
): Promise<Result> {
  const { uri: copy, width, height } = await redraw(uri, longEdge, { format: SaveFormat.PNG });
  return consume(copy, async () => {
    const pixels = await pixelsOf(copy);
    layOnWhite(pixels);
    const png = new Uint8Array(UPNG.encode([pixels.buffer], width, height, 0));
    withHandle(new File(copy), FileMode.Truncate, (handle) => handle.writeBytes(png));
    return read(copy);
  });
}
