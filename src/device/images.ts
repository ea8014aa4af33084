import { SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { Images, Picture } from '../services/images';
import { redraw } from './redraw';
import { isTransparent, withCopyOnWhite } from './transparency';

const CAPTURE_QUALITY = 0.85;

export const phoneImages: Images = {
  capture: (shutter) => shutter.takePictureAsync({ quality: CAPTURE_QUALITY }),

  async encode(uri, { quality, longEdge = Infinity }) {
    const toJpeg = (source: string): Promise<Picture> =>
      redraw(source, longEdge, { format: SaveFormat.JPEG, compress: quality });
    // iOS makes a JPEG on white and Android on black. The library has no option for it.
    const turnsBlack = Platform.OS === 'android' && (await isTransparent(uri));
    return turnsBlack ? withCopyOnWhite(uri, longEdge, toJpeg) : toJpeg(uri);
  },
};
