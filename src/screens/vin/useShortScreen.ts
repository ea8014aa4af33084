import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const ROOM_FOR_BOTH = 760;

/** Whether the corrections would be pushed out of sight by the keypad or the camera. */
export function useShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return height - top - bottom < ROOM_FOR_BOTH * Math.max(1, fontScale);
}
