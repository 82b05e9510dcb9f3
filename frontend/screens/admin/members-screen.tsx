import { matchKey } from '@resident/contract/text';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembers } from '@/api/members';
import { memberName } from '@/components/admin/member-name';
import { Badge } from '@/components/ui/badge';
import { ActionBar } from '@/components/ui/body';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchBox } from '@/components/ui/input';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useGo } from '@/navigation/use-go';

export function MembersScreen() {
  const { t } = useTranslation(['admin', 'common']);
  const go = useGo();
  const { data, error, refetch } = useMembers();
  const [search, setSearch] = useState('');
  const found = useMemo(
    () =>
      data?.items.filter((member) =>
        matchKey([member.display_name, member.invited_email, member.unit_label].join()).includes(
          matchKey(search),
        ),
      ),
    [data, search],
  );

  return (
    <Screen
      title={t('members')}
      subtitle={
        data && t('memberCount', { count: new Set(data.items.map((member) => member.invited_email)).size })
      }
    >
      <List
        query={{ data: found, error, refetch }}
        header={<SearchBox label={t('findMember')} value={search} onChange={setSearch} />}
        empty={<EmptyState icon="search" title={t('common:nothingFound')} />}
        renderItem={(member) => (
          <Row
            icon={member.status === 'invited' ? 'mail' : 'user'}
            title={memberName(member)}
            detail={[member.unit_label, t(`common:roles.${member.role}`)].filter(Boolean).join(' · ')}
            trailing={
              member.status === 'invited' && <Badge tone="waiting" icon="clock" label={t('invited')} />
            }
            onPress={() => go.to('Member', { id: member.id })}
          />
        )}
      />
      <ActionBar>
        <Button writes icon="user-plus" label={t('invite')} onPress={() => go.to('Invite')} />
      </ActionBar>
    </Screen>
  );
}
