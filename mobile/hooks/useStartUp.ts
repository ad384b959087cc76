import { useEffect } from 'react';
import { AppState } from 'react-native';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { watchConnectivity } from '@/store/connectivity';
import { networkSlice } from '@/store/networkSlice';
import { watchOfflineWork } from '@/store/offline/sync';
import { resumeSession } from '@/store/session';
import { store, useStoreState } from '@/store/store';

void SplashScreen.preventAutoHideAsync();

/** Restores the session, and says when there is something to draw. */
export function useStartUp(): boolean {
  const ready = useStoreState((state) => state.session.status !== 'starting');
  useFonts(Ionicons.font);

  useEffect(() => {
    void resumeSession();
    const stopWatching = watchConnectivity();
    const stopSyncing = watchOfflineWork();
    const foreground = AppState.addEventListener('change', (state) => {
      store.dispatch(networkSlice.actions.appMoved(state === 'active'));
    });
    return () => {
      stopWatching();
      stopSyncing();
      foreground.remove();
    };
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return ready;
}
