import { StyleSheet, type ViewStyle } from 'react-native';

/** In react-native-web, StyleSheet is also the function that turns styles into CSS. */
const toCss = StyleSheet as unknown as (styles: ViewStyle[]) => [classes: string, inline?: object];

/** react-native-web has dropped `setNativeProps`. Reanimated uses it too, once it is there. */
export function addSetNativeProps(): void {
  Object.assign(HTMLElement.prototype, {
    setNativeProps(this: HTMLElement, { style }: { style: ViewStyle }): void {
      const [, inline] = toCss([style]);
      Object.assign(this.style, inline);
    },
  });
}

/** On a phone, a tapped button never takes the focus from a text field. */
export function keepFocusOnTaps(): void {
  document.addEventListener('mousedown', (event) => {
    if ((event.target as Element).closest('button, [tabindex="0"]')) event.preventDefault();
  });
}
