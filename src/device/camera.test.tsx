import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { lens } from '../../test/native/camera';
import { disk, namesIn } from '../../test/native/fileSystem';
import { CameraView } from 'expo-camera';
import { cameraZoom } from '../components/photos/Zoom';
import { phoneImages } from './images';

it('takes a compressed picture, and reports one that failed', async () => {
  const view = createRef<CameraView>();
  render(<CameraView ref={view} />);
  expect(await phoneImages.capture(view.current)).toMatchObject({ width: 4000, height: 3000 });
  expect(lens.quality).toBe(0.85);
  disk.full = true;
  await expect(phoneImages.capture(view.current)).rejects.toThrow('CAPTURE_FAILED');
  expect(namesIn('Caches')).toHaveLength(1);
});

it.each([1, 2] as const)('magnifies about %i times at that level, on the usual lenses', (level) => {
  for (const mostZoom of Platform.OS === 'ios' ? [96, 128, 192] : [7, 8, 10]) {
    lens.mostZoom = mostZoom;
    render(<CameraView zoom={cameraZoom(level)} />);
    expect(Math.abs(lens.magnification - level)).toBeLessThanOrEqual((level - 1) / 2);
  }
});
