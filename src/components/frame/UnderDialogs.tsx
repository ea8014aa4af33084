import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { createTally } from '../ui/tally';

export const openDialogs = createTally();

/** Keeps a screen reader inside an open dialog. */
export function UnderDialogs({ children }: { children: ReactNode }): ReactNode {
  return (
    <View collapsable={false} aria-hidden={openDialogs.useAny()} style={layout.fill}>
      {children}
    </View>
  );
}
