import { createContext, use } from 'react';
import { type Colors, lightColors } from '../theme/colors';

export const ColorsProvider = createContext(lightColors);

export function useColors(): Colors {
  return use(ColorsProvider);
}
