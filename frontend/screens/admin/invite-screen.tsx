import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useInviteMember } from '@/api/members';
import {
  MembershipFields,
  membershipInput,
  type MembershipValues,
} from '@/components/admin/membership-fields';
import { SubmitBar } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { Body } from '@/components/ui/body';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useForm } from '@/hooks/use-form';

const BLANK: MembershipValues = { email: '', role: 'resident', unit_id: null, household: 'none' };

/** Stays open after each invitation, ready for the next. */
export function InviteScreen() {
  const { t } = useTranslation('admin');
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm({
    initial: BLANK,
    toInput: membershipInput,
    schema: (schemas) => schemas.newMember,
    write: useInviteMember(),
    draft: 'invitation',
    onDone(member) {
      setSentTo(member.invited_email);
      form.fields.reset(BLANK);
      form.fields.setFocus('email');
    },
  });
  return (
    <Screen title={t('inviteTitle')}>
      <Body className="gap-4">
        {sentTo && <Notice tone="good" text={t('invitationSent', { email: sentTo })} />}
        <TextField
          form={form}
          name="email"
          label={t('email')}
          inputMode="email"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <MembershipFields form={form} />
      </Body>
      <SubmitBar form={form} icon="send" label={t('sendInvitation')} />
    </Screen>
  );
}
