import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../domain/drawings/paths';

/** A view's size and its `onLayout`. The size is null until the view has one, and is never zero. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [
    size,
    ({ nativeEvent }) => {
      const { width, height } = nativeEvent.layout;
      if (width > 0 && height > 0) setSize({ width, height });
    },
  ];
}
