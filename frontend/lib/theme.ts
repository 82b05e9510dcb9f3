import { useColorScheme, useWindowDimensions } from 'react-native';
import tokens from './tokens.json';

export type ColorToken = keyof typeof tokens.light;

/** The tokens as values, for the few libraries that take no class names. */
export const useColors = (): Record<ColorToken, string> =>
  tokens[useColorScheme() === 'dark' ? 'dark' : 'light'];

const TABLET_WIDTH = 768;

/** From tablet width there is a sidebar, and room for a list beside its detail. A phone on its side has neither. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= TABLET_WIDTH && (height >= 480 || width >= 1000);
}
