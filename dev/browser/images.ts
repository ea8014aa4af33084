import { phoneImages } from '../../src/device/images';
import type { Images } from '../../src/services/images';
import { knob, pause } from './knobs';

const captureMs = knob<number>('captureMs', 0);

const WARM_UP_SECONDS = 0.2;
const POLL_MS = 25;
const MOST_POLLS = 200;

/** A browser says that its camera is ready while it still gives black frames, or none. */
async function warmedUp(): Promise<void> {
  const video = document.querySelector('video');
  for (let polls = 0; video && video.currentTime < WARM_UP_SECONDS && polls < MOST_POLLS; polls++) {
    await pause(POLL_MS);
  }
}

export const browserImages: Images = {
  capture: (shutter) =>
    phoneImages.capture({
      async takePictureAsync(options) {
        await warmedUp();
        await pause(captureMs.get());
        return shutter.takePictureAsync({ ...options, imageType: 'jpg' });
      },
    }),

  // The image library's browser build resamples in JavaScript, and would stall taps as no phone does.
  async encode(uri, { quality, longEdge = Infinity }) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(1, longEdge / Math.max(bitmap.width, bitmap.height));
    const [width, height] = [Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale)];
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    return {
      uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality })),
      width,
      height,
    };
  },
};
