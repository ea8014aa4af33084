import { createContext, use } from 'react';
import { type Colors, lightColors } from '../theme/colors';
import { type Paints, paintsOf } from '../theme/paints';

export const ColorsProvider = createContext(lightColors);

export function useColors(): Colors {
  return use(ColorsProvider);
}

export function usePaints(): Paints {
  return paintsOf(useColors());
}
