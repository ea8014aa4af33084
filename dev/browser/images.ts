import { phoneImages } from '../../src/device/images';
import type { Images } from '../../src/services/images';
import { knob, pause } from './knobs';

const captureMs = knob<number>('captureMs', 0);

/** A browser says that its camera is ready before the first frame has come. */
async function nextFrame(): Promise<void> {
  const video = document.querySelector('video');
  if (video) await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
}

export const browserImages: Images = {
  capture: (shutter) =>
    phoneImages.capture({
      async takePictureAsync(options) {
        await nextFrame();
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
