import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

const DOUBLE_TAP_MS = 300;

const raised = createStore(() => false);
let lowering: ReturnType<typeof setTimeout> | undefined;

/** Call when a tap puts other controls under the finger, so that a bounce answers nothing there. */
export function ignoreSecondTap(): void {
  raised.setState(true);
  clearTimeout(lowering);
  lowering = setTimeout(() => raised.setState(false), DOUBLE_TAP_MS);
}

export function TapShield(): ReactNode {
  return useStore(raised) && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
