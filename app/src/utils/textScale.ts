import { useWindowDimensions } from 'react-native';
import type { Look } from '../constants/look';

export function useTextScale(): Pick<Look, 'textScale' | 'manualTextScale'> {
  return { textScale: useWindowDimensions().fontScale, manualTextScale: 1 };
}
