import { useContext, useMemo } from 'react';
import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { OpenScreensContext, type ScreenName, type ScreenParams, TABS } from '@/navigation/screen';

export type Destination = {
  [N in ScreenName]: undefined extends ScreenParams[N]
    ? [name: N, params?: ScreenParams[N]]
    : [name: N, params: ScreenParams[N]];
}[ScreenName];

interface Go {
  open: (...to: Destination) => void;
  /** Opens a screen in place of this one, as after saving a form. */
  replace: (...to: Destination) => void;
  /** Returns to a screen if it is underneath, and otherwise opens it in place of this one. */
  backTo: (...to: Destination) => void;
  back: () => void;
  home: () => void;
  /** False for another role's screen. Opening one does nothing. */
  canOpen: (name: ScreenName) => boolean;
}

/** Only the screen in front moves. So a double tap moves once, and an answer that comes after Back moves nothing. */
export function useGo(): Go {
  const navigation = useNavigation();
  const screens = useContext(OpenScreensContext);
  return useMemo(() => {
    const by =
      (action: typeof StackActions.push | typeof StackActions.replace | typeof StackActions.popTo) =>
      (...[name, params]: Destination): void => {
        const screen = screens[name];
        if (!screen || !navigation.isFocused()) return;
        navigation.dispatch(
          screen.tab
            ? CommonActions.navigate(TABS, { screen: name, params }, { pop: true })
            : action(name, params),
        );
      };
    const push = by(StackActions.push);
    const home = (): void => {
      const name = screens.StaffHome ? 'StaffHome' : 'CustomerHome';
      push(name);
    };
    return {
      open: push,
      replace: by(StackActions.replace),
      backTo: by(StackActions.popTo),
      back: () => void (navigation.isFocused() && (navigation.canGoBack() ? navigation.goBack() : home())),
      home,
      canOpen: (name) => name in screens,
    };
  }, [navigation, screens]);
}
