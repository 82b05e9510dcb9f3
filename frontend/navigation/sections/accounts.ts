import { AccountsScreen } from '@/screens/accounts/accounts-screen';
import type { Section } from '../section';

declare module '../section' {
  interface Screens {
    Accounts: { id?: string } | undefined;
  }
}

export const accounts: Section = {
  name: 'accounts',
  icon: 'bar-chart-2',
  can: 'view_accounts',
  screens: { Accounts: { path: 'accounts/:id?', component: AccountsScreen } },
};
