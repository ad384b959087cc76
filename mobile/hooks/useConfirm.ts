import { createContext, useContext } from 'react';

export interface Question {
  title: string;
  message?: string;
  /** The label of the button that goes ahead. */
  action: string;
  cancel?: string;
  danger?: boolean;
}

export type Confirm = (question: Question) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm>(async () => false);

export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}
