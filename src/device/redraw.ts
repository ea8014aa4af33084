import { ImageManipulator, type ImageRef, type SaveOptions } from 'expo-image-manipulator';
import type { Picture } from '../services/images';

type Size = Pick<Picture, 'width' | 'height'>;

/** Android samples only neighbouring pixels, so shrinking by more than half loses thin scratches. */
function shrinkSteps({ width, height }: Size, longEdge: number): Size[] {
  const steps: Size[] = [];
  const wanted = longEdge / Math.max(width, height);
  for (let scale = 1; scale > wanted;) {
    scale = Math.max(wanted, scale / 2);
    const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
    steps.push({ width: scaled(width), height: scaled(height) });
  }
  return steps;
}

/** Writes a picture again in the cache: upright, with no metadata and no larger than `longEdge`. */
export async function redraw(uri: string, longEdge: number, as: SaveOptions): Promise<Picture> {
  const context = ImageManipulator.manipulate(uri);
  // A 12 MP picture decodes to 49 MB, which the garbage collector would keep for too long.
  const held: { release(): void }[] = [context];
  const render = async (): Promise<ImageRef> => {
    const image = await context.renderAsync();
    held.push(image);
    return image;
  };
  try {
    const whole = await render();
    const steps = shrinkSteps(whole, longEdge);
    steps.forEach((size) => context.resize(size));
    return await (steps.length > 0 ? await render() : whole).saveAsync(as);
  } finally {
    held.forEach((resource) => resource.release());
  }
}
