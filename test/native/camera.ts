import { Component } from 'react';
import { Platform } from 'react-native';
import { fakeNativeView, nativeError } from './expoModules';
import { disk } from './fileSystem';
import { jpeg } from './pictures';

export const lens = { mostZoom: 1, magnification: 1, quality: 1 };

class NativeCamera extends Component<{ zoom?: number }> {
  async takePicture({ quality }: { quality: number }) {
    if (disk.full) throw nativeError('ERR_IMAGE_CAPTURE_FAILED');
    lens.quality = quality;
    return { uri: jpeg({}), width: 4000, height: 3000 };
  }

  render() {
    const { zoom = 0 } = this.props;
    lens.magnification =
      Platform.OS === 'ios' ? lens.mostZoom ** zoom : Math.max(1, lens.mostZoom * zoom);
    return null;
  }
}

fakeNativeView('ExpoCamera', NativeCamera);
