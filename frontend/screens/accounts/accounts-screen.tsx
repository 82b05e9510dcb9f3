import { useTranslation } from 'react-i18next';
import { useAccounts } from '@/api/accounts';
import { YearPicker } from '@/components/accounts/year-picker';
import { YearView } from '@/components/accounts/year-view';
import { ActionBar, Body } from '@/components/ui/body';
import { Button } from '@/components/ui/button';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { useProperty } from '@/lib/property';
import { useParams } from '@/navigation/section';
import { useGo } from '@/navigation/use-go';

export function AccountsScreen() {
  const { t } = useTranslation(['accounts', 'common']);
  const { can } = useProperty();
  const go = useGo();
  const chosen = Number(useParams<'Accounts'>().year) || undefined;
  const { data: newest } = useAccounts();
  const query = useAccounts(chosen);
  const year = chosen ?? newest?.year;
  return (
    <Screen title={t('common:sections.accounts')}>
      <Body>
        {year && (
          <YearPicker
            year={year}
            years={newest?.years ?? []}
            onChange={(next) => go.to('Accounts', { year: String(next) })}
          />
        )}
        <Loaded query={query}>{(accounts) => <YearView accounts={accounts} />}</Loaded>
      </Body>
      {year && can('edit_accounts') && (
        <ActionBar>
          <Button
            writes
            icon="edit-2"
            label={t('edit')}
            onPress={() => go.to('EditAccounts', { year: String(year) })}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
