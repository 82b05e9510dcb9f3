/** The web needs no gesture handler, which would bring Reanimated to the first screen. */
export { View as GestureRoot } from 'react-native';
