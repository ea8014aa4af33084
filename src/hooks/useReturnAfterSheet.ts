import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStack } from './useStack';

/** Leaves a screen that was opened only for a sheet, once that sheet is down. */
export function useReturnAfterSheet(): void {
  const navigation = useStack();
  const { sheet, sheetOnly }: { sheet?: string; sheetOnly?: boolean } = useRoute().params ?? {};
  const finished = sheetOnly && !sheet;
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);
}
