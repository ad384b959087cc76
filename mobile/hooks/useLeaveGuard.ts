import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { toast } from '@/components/base/toast';
import { type Question, useConfirm } from './useConfirm';

export const DISCARD_QUESTION: Question = {
  title: 'Leave without saving?',
  message: 'What you typed will be lost.',
  action: 'Leave',
  cancel: 'Keep editing',
  danger: true,
};

/** `justSaved` covers a screen that leaves in the same instant that it saves, before it has drawn again. */
export function useLeaveGuard(
  unsaved: boolean,
  { busy, justSaved }: { busy: boolean; justSaved: () => boolean },
): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(unsaved, async ({ data }) => {
    // Leaving would not stop the save, and whoever thought it lost would enter it again.
    if (busy && !justSaved()) toast.error('Still saving. Wait for the answer.');
    else if (justSaved() || (await confirm(DISCARD_QUESTION))) navigation.dispatch(data.action);
  });
}
