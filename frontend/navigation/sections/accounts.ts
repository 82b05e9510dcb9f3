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
    Accounts: { path: 'accounts/:year?', component: AccountsScreen },
    AnnualReport: { path: 'accounts/:year/report', component: AnnualReportScreen },
    EditAccounts: { path: 'accounts/:year/edit', component: EditAccountsScreen, can: 'edit_accounts' },
  },
};
