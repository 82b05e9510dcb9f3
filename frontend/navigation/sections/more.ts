import { AddUnitsScreen } from '@/screens/admin/add-units-screen';
import { InviteScreen } from '@/screens/admin/invite-screen';
import { MemberScreen } from '@/screens/admin/member-screen';
import { MembersScreen } from '@/screens/admin/members-screen';
import { SettingsScreen } from '@/screens/admin/settings-screen';
import { UnitsScreen } from '@/screens/admin/units-screen';
import { MoreScreen } from '@/screens/more/more-screen';
import { ProfileScreen } from '@/screens/more/profile-screen';
import type { Section } from '../section';

declare module '../section' {
  interface Screens {
    More: undefined;
    Profile: undefined;
    Settings: undefined;
    Units: undefined;
    AddUnits: undefined;
    Members: undefined;
    Invite: undefined;
    Member: { id: string };
  }
}

const can = 'manage_property';

export const more: Section = {
  name: 'more',
  icon: 'menu',
  screens: {
    More: { path: 'more', getComponent: () => MoreScreen },
    Profile: { path: 'profile', getComponent: () => ProfileScreen },
    Settings: { path: 'settings', getComponent: () => SettingsScreen, can },
    Units: { path: 'units', getComponent: () => UnitsScreen, can },
    AddUnits: { path: 'units/new', getComponent: () => AddUnitsScreen, can },
    Members: { path: 'members', getComponent: () => MembersScreen, can },
    Invite: { path: 'members/new', getComponent: () => InviteScreen, can },
    Member: { path: 'members/:id', getComponent: () => MemberScreen, can },
  },
};
