import { useTranslation } from 'react-i18next';
import { useMembers } from '@/api/members';
import { MemberForm } from '@/components/admin/member-form';
import { memberName } from '@/components/admin/member-name';
import { NotLoadedBody } from '@/components/ui/not-loaded-body';
import { Screen } from '@/components/ui/screen';
import { Failure } from '@/lib/failure';
import { useParams } from '@/navigation/section';

export function MemberScreen() {
  const { t } = useTranslation('admin');
  const { id } = useParams<'Member'>();
  const { data, error, isFetching, refetch } = useMembers();
  const member = data?.items.find((item) => item.id === id);
  if (!member) {
    return (
      <Screen title={t('members')}>
        <NotLoadedBody query={{ error: error ?? (!isFetching && new Failure('not_found')), refetch }} />
      </Screen>
    );
  }
  const contact = [member.display_name ? member.invited_email : t('invited'), member.phone];
  return (
    <Screen title={memberName(member)} subtitle={contact.filter(Boolean).join(' · ')}>
      <MemberForm key={member.id} member={member} />
    </Screen>
  );
}
