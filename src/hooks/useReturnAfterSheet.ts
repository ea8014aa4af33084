import { useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useStack } from './useStack';

/** Leaves a screen that was opened only for a sheet, once that sheet is down. */
export function useReturnAfterSheet(isUp: boolean): void {
  const navigation = useStack();
  const { sheetOnly }: { sheetOnly?: boolean } = useRoute().params ?? {};
  const wasUp = useRef(false);
  useEffect(() => {
    if (sheetOnly && wasUp.current && !isUp) navigation.goBack();
    wasUp.current = isUp;
  }, [sheetOnly, isUp, navigation]);
}
