import { useStack } from '../../hooks/useStack';

/** Goes back. A second tap while the screen slides away does not close the next one too. */
export function useLeaveScreen(): () => void {
  const navigation = useStack();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
