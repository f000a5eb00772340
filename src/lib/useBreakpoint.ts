import { useWindowDimensions } from 'react-native';

import { breakpoints } from '@/constants/theme';

/** `isTablet` is also true on a desktop. */
export function useBreakpoint(): { isTablet: boolean; isDesktop: boolean } {
  const { width } = useWindowDimensions();
  return { isTablet: width >= breakpoints.tablet, isDesktop: width >= breakpoints.desktop };
}
