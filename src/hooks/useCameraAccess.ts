import { useCameraPermissions } from 'expo-camera';
import { useForeground } from './useForeground';

/** Asks once, and looks again when the inspector comes back from the system settings. */
export function useCameraAccess(): 'asking' | 'granted' | 'denied' {
  const [permission, , recheck] = useCameraPermissions({ request: true });
  useForeground(() => void recheck());
  if (!permission) return 'asking';
  return permission.granted ? 'granted' : 'denied';
}
