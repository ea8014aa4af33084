import { Platform } from 'react-native';
import { useAnnounce } from '../ui/useAnnounce';

/** Props for words that are read out when they change. iOS has no live regions, so it is told. */
export function useLiveRegion(text: string): { 'aria-live': 'polite' } {
  useAnnounce(Platform.OS === 'ios' && text);
  return { 'aria-live': 'polite' };
}
