import { useWindowDimensions } from 'react-native';

/** How much larger than usual the reader wants text: 1, or 2 at 200%. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
