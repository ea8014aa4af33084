import type { ReactNode } from 'react';
import { ColorsProvider } from '../../providers/theme';
import { darkColors } from '../../theme/colors';
import { Screen, type ScreenFrame } from './Screen';

/** The camera and the photo viewer are dark in either appearance. */
export function DarkScreen(frame: ScreenFrame): ReactNode {
  return (
    <ColorsProvider value={darkColors}>
      <Screen {...frame} />
    </ColorsProvider>
  );
}
