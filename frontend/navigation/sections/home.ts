import { HomeScreen } from '@/screens/home/home-screen';
import type { Section } from '../section';

export const home: Section = {
  name: 'home',
  icon: 'home',
  screens: { Home: { path: 'home', getComponent: () => HomeScreen } },
};
