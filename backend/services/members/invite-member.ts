import { MAX_MEMBERSHIPS } from '@resident/contract/limits';
import type { Member, NewMember } from '@resident/contract/schemas';
import { MINUTE } from '@resident/contract/time';
import type { MemberCall } from '../../core/context';
import { invalid, onConstraint, Refusal } from '../../core/errors';
import { linkTo, queueMail, type Letters } from '../../core/mail/queue';
import { readMember } from './list-members';
import { makeRoom, requireRole } from './make-room';

function letters(call: MemberCall, { invited_email: email, unit_label: unit }: Member): Letters {
  // The stop in "1. tv." also ends the sentence.
  const place = (unit ? `${call.property.name}, ${unit}` : call.property.name).replace(/\.$/, '');
  const link = linkTo(call, call.property.id, 'home');
  return {
    da: {
      subject: `Du er inviteret til ${call.property.name}`,
      text: `Du er inviteret til ${place}.\n\nHer kan du booke vaskeri og fælleslokaler, læse opslag og finde dine dokumenter.\n\nÅbn ${link}\nog log ind med ${email}. Du får en kode på e-mail, så du skal ikke huske nogen adgangskode.\n`,
    },
    en: {
      subject: `You are invited to ${call.property.name}`,
      text: `You are invited to ${place}.\n\nHere you can book the laundry and shared rooms, read notices and find your documents.\n\nOpen ${link}\nand sign in with ${email}. You get a code by e-mail, so there is no password to remember.\n`,
    },
  };
}

/** Someone new has no language yet, and gets both. */
async function mailInvitation(call: MemberCall, member: Member): Promise<void> {
  const recipient = member.invited_email;
  const known = await call.db
    .selectFrom('users')
    .select('locale')
    .where('email', '=', recipient)
    .executeTakeFirst();
  const both = letters(call, member);
  const letter = known
    ? both[known.locale]
    : { subject: both[call.locale].subject, text: `${both.da.text}\n---\n\n${both.en.text}` };
  await queueMail(call, [{ recipient, ...letter }]);
}

export async function inviteMember(
  call: MemberCall,
  { email, role, unit_id, takes_over }: NewMember,
): Promise<Member> {
  const { db, property, now } = call;
  requireRole(call, role);
  if (unit_id) await makeRoom(call, unit_id, email, takes_over);

  const { count } = await db
    .selectFrom('memberships')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('property_id', '=', property.id)
    .where('status', '<>', 'removed')
    .executeTakeFirstOrThrow();
  if (count >= MAX_MEMBERSHIPS) throw invalid('email', 'too_many', { max: MAX_MEMBERSHIPS });

  const { id } = await db
    .insertInto('memberships')
    .values({
      property_id: property.id,
      unit_id,
      role,
      status: 'invited',
      invited_email: email,
      invited_at: now,
      invited_by: call.user.id,
    })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(onConstraint('membership_once', 'already_member'));
  const member = await readMember(call, id);
  await mailInvitation(call, member);
  return member;
}

export async function resendInvitation(call: MemberCall, id: string): Promise<void> {
  const member = await readMember(call, id);
  if (member.status !== 'invited') throw new Refusal('already_joined');
  const waiting = await call.db
    .selectFrom('mail_queue')
    .select('id')
    .where('recipient', '=', member.invited_email)
    .where('created_at', '>', new Date(call.now.getTime() - MINUTE).toISOString())
    .executeTakeFirst();
  if (!waiting) await mailInvitation(call, member);
}
