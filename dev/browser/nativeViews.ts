type Style = Record<string, number | string | Record<string, number | string>[]>;

const UNITLESS = /^(opacity|flex|zIndex|scale)/;

function toCss(name: string, value: Style[string]): string {
  if (!Array.isArray(value))
    return typeof value === 'number' && !UNITLESS.test(name) ? `${value}px` : `${value ?? ''}`;
  const transforms = value.flatMap((transform) => Object.entries(transform));
  return transforms.map(([step, by]) => `${step}(${toCss(step, by)})`).join(' ');
}

/** react-native-web has dropped `setNativeProps`. Reanimated uses it too, once it is there. */
export function addSetNativeProps(): void {
  Object.assign(HTMLElement.prototype, {
    setNativeProps(this: HTMLElement, { style = {} }: { style?: Style }): void {
      for (const [name, value] of Object.entries(style))
        Reflect.set(this.style, name, toCss(name, value));
    },
  });
}

/** On a phone, a tapped button never takes the focus from a text field. */
export function keepFocusOnTaps(): void {
  document.addEventListener('mousedown', (event) => {
    if ((event.target as Element).closest('button, [tabindex="0"]')) event.preventDefault();
  });
}
