import { Platform, useWindowDimensions } from 'react-native';
import { sizes } from '@/theme';

/** A browser window with room for the side menu and for tables. */
export function useWide(): boolean {
  return useWindowDimensions().width >= sizes.wide && Platform.OS === 'web';
}
