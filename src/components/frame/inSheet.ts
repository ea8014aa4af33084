import { createContext } from 'react';

/** True inside a bottom sheet, where text inputs must be the sheet's own to clear the keyboard. */
export const InSheet = createContext(false);
