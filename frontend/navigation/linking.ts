import type { LinkingOptions } from '@react-navigation/native';
import { serverAddress } from '@/store/session';
import { topOf, type Section } from './section';
import { SECTIONS } from './sections';

export type RootScreens = {
  Properties: undefined;
  Setup: { key?: string } | undefined;
  Property: { propertyId: string };
};

const pathsOf = (section: Section) => ({
  initialRouteName: topOf(section),
  screens: Object.fromEntries(Object.entries(section.screens).map(([name, { path }]) => [name, path])),
});

/** An address for each screen: on the web in the address bar, on phones as `resident://…` links. */
export const linking = (): LinkingOptions<RootScreens> => ({
  prefixes: ['resident://', serverAddress() ?? 'resident://'],
  config: {
    screens: {
      Properties: 'properties',
      Setup: 'setup',
      Property: {
        path: 'p/:propertyId',
        screens: Object.fromEntries(SECTIONS.map((section) => [section.name, pathsOf(section)])),
      },
    },
  } as LinkingOptions<RootScreens>['config'],
});
