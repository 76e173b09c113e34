import { useWindowDimensions } from 'react-native';
import { sizes } from '@/theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideFrom;
}
