import { createContext } from 'react';

/** Fields drop their cards in a sheet, and their inputs let it follow the keyboard. */
export const InSheetContext = createContext(false);
