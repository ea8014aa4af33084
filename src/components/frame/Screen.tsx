import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useColors } from '../../providers/theme';
import { layout } from '../../theme/layout';
import { Header, type HeaderProps } from './Header';
import { ReplacedStrip } from './ReplacedStrip';
import { ScreenToastPlace } from './ToastPlace';
import { UnsavedNotice } from './UnsavedNotice';

export interface ScreenFrame extends HeaderProps {
  children: ReactNode;
  /** Usually a BottomBar. */
  footer?: ReactNode;
  /** Covers the screen while it is given. */
  sheet?: ReactNode;
}

/** The frame of every stack screen. */
export function Screen({ children, footer, sheet, ...header }: ScreenFrame): ReactNode {
  return (
    <View style={[layout.fill, { backgroundColor: useColors().bg }]}>
      {/* Android draws edge to edge, so it no more makes room for the keyboard than iOS does. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!sheet}
        aria-hidden={!!sheet}
        style={layout.fill}
      >
        <Header {...header} />
        <ReplacedStrip />
        <UnsavedNotice />
        <View style={layout.fill}>{children}</View>
        <ScreenToastPlace atBottom={!footer} />
        {footer}
      </KeyboardAvoidingView>
      {sheet}
    </View>
  );
}
