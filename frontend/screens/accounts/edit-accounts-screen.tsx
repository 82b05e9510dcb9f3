import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '@/api/accounts';
import { LineDialog, type LineEdit } from '@/components/accounts/line-dialog';
import { LineList } from '@/components/accounts/line-list';
import { ReportEditor } from '@/components/accounts/report-editor';
import { ActionBar, Body } from '@/components/ui/body';
import { Button } from '@/components/ui/button';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { useParams } from '@/navigation/section';

export function EditAccountsScreen() {
  const { t } = useTranslation('accounts');
  const year = Number(useParams<'EditAccounts'>().year);
  const query = useAccounts(year);
  const [editing, setEditing] = useState<LineEdit>();
  const { data } = query;
  return (
    <Screen title={`${t('edit')} ${data?.year ?? ''}`.trim()}>
      <Body>
        <Loaded query={query}>
          {(accounts) => (
            <>
              <ReportEditor accounts={accounts} />
              <LineList accounts={accounts} onEdit={(line) => setEditing({ accounts, line })} />
            </>
          )}
        </Loaded>
      </Body>
      {data && (
        <ActionBar>
          <Button writes icon="plus" label={t('addLine')} onPress={() => setEditing({ accounts: data })} />
        </ActionBar>
      )}
      {editing && <LineDialog {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
