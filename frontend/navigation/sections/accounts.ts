import { AccountsScreen } from '@/screens/accounts/accounts-screen';
import { AnnualReportScreen } from '@/screens/accounts/annual-report-screen';
import { EditAccountsScreen } from '@/screens/accounts/edit-accounts-screen';
import type { Section } from '../section';

declare module '../section' {
  interface Screens {
    Accounts: { year?: string } | undefined;
    AnnualReport: { year: string };
    EditAccounts: { year: string };
  }
}

export const accounts: Section = {
  name: 'accounts',
  icon: 'bar-chart-2',
  can: 'view_accounts',
  screens: {
    Accounts: { path: 'accounts/:year?', getComponent: () => AccountsScreen },
    AnnualReport: { path: 'accounts/:year/report', getComponent: () => AnnualReportScreen },
    EditAccounts: {
      path: 'accounts/:year/edit',
      getComponent: () => EditAccountsScreen,
      can: 'edit_accounts',
    },
  },
};
