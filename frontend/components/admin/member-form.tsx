import type { Member } from '@resident/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveMember, useResendInvitation, useUpdateMember } from '@/api/members';
import { SubmitBar } from '@/components/form/submit';
import { Body } from '@/components/ui/body';
import { Button } from '@/components/ui/button';
import { ConfirmWrite } from '@/components/ui/confirm-write';
import { FailureNotice } from '@/components/ui/notice';
import { useForm } from '@/hooks/use-form';
import { useGo } from '@/navigation/use-go';
import { toast } from '@/store/toast';
import { memberName } from './member-name';
import { MembershipFields, membershipInput, type MembershipValues } from './membership-fields';

export function MemberForm({ member }: { member: Member }) {
  const { t } = useTranslation(['admin', 'common']);
  const go = useGo();
  const resend = useResendInvitation();
  const remove = useRemoveMember();
  const [removing, setRemoving] = useState(false);
  const name = memberName(member);

  const initial: MembershipValues = {
    email: member.invited_email,
    role: member.role,
    unit_id: member.unit_id,
    household: 'none',
  };
  const form = useForm({
    initial,
    toInput: membershipInput,
    write: useUpdateMember(member.id),
    onDone() {
      toast(t('common:saved'));
      go.back();
    },
  });

  return (
    <>
      <Body className="gap-4">
        <MembershipFields form={form} editing={member} />
        {member.status === 'invited' && (
          <Button
            writes
            variant="outline"
            icon="send"
            label={t('resend')}
            busy={resend.isPending}
            onPress={() => resend.mutate(member.id, { onSuccess: () => toast(t('resent')) })}
          />
        )}
        <FailureNotice error={resend.error} />
        <Button
          writes
          variant="danger"
          icon="user-x"
          label={t('removeMember')}
          onPress={() => setRemoving(true)}
        />
      </Body>
      <SubmitBar form={form} label={t('common:save')} />
      {removing && (
        <ConfirmWrite
          danger
          icon="user-x"
          title={t('removeTitle', { name })}
          text={t('removeText')}
          confirmLabel={t('remove')}
          write={remove}
          input={member.id}
          doneText={t('removed', { name })}
          onDone={go.back}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
}
