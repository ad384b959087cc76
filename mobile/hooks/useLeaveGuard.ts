import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type Question, useConfirm } from './useConfirm';

export const DISCARD_QUESTION: Question = {
  title: 'Leave without saving?',
  message: 'What you typed will be lost.',
  action: 'Leave',
  cancel: 'Keep editing',
  danger: true,
};

/** `justSaved` covers a screen that leaves in the same instant that it saves, before it has drawn again. */
export function useLeaveGuard(unsaved: boolean, justSaved: () => boolean = () => false): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(unsaved, async ({ data }) => {
    if (justSaved() || (await confirm(DISCARD_QUESTION))) navigation.dispatch(data.action);
  });
}
