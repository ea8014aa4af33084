import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import type { Images } from '../services/images';

const CAPTURE_QUALITY = 0.85;

export const phoneImages: Images = {
  capture: (shutter) => shutter.takePictureAsync({ quality: CAPTURE_QUALITY }),

  async encode(uri, { quality, longEdge = Infinity }) {
    const context = ImageManipulator.manipulate(uri);
    // A 12 MP picture decodes to 49 MB, which the garbage collector would keep for too long.
    const held: { release(): void }[] = [context];
    const render = async (): Promise<ImageRef> => {
      const image = await context.renderAsync();
      held.push(image);
      return image;
    };
    try {
      let image = await render();
      if (Math.max(image.width, image.height) > longEdge) {
        context.resize(image.width >= image.height ? { width: longEdge } : { height: longEdge });
        image = await render();
      }
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    } finally {
      held.forEach((resource) => resource.release());
    }
  },
};
