import { useEffect, useRef, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { toast } from '@/components/base/toast';
import { store } from '@/store/store';

/** Which sheet a list's card has open. A card takes its sheet along when it leaves the list, so this says why. */
export function useCardSheet<Name>(): [sheet: Name | undefined, open: (name?: Name) => void] {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<Name>();
  const isOpen = useRef(false);
  useEffect(
    () => () => {
      if (isOpen.current && navigation.isFocused() && store.getState().session.me)
        toast.error('That one has already been dealt with. Check its record before you do more.');
    },
    [navigation],
  );
  function open(name?: Name): void {
    isOpen.current = name !== undefined;
    setSheet(name);
  }
  return [sheet, open];
}
