import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { layout } from '../../theme/layout';

const openDialogs = createStore(() => 0);

export function useCoversScreen(): void {
  useEffect(() => {
    openDialogs.setState((count) => count + 1);
    return () => openDialogs.setState((count) => count - 1);
  }, []);
}

/** Keeps a screen reader inside an open dialog. */
export function UnderDialogs({ children }: { children: ReactNode }): ReactNode {
  return (
    <View collapsable={false} aria-hidden={useStore(openDialogs) > 0} style={layout.fill}>
      {children}
    </View>
  );
}
