import type { ContactThread } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { linkTo, type Letters } from '../../core/mail/queue';

/** Tells of the thread's latest message. */
export function lettersAbout(call: MemberCall, { id, subject, messages }: ContactThread): Letters {
  const { property, user } = call;
  const isNew = messages.length === 1;
  const body = messages.at(-1)?.body;
  const link = linkTo(call, property.id, `contact/${id}`);
  return {
    da: {
      subject: `${isNew ? 'Ny henvendelse' : 'Nyt svar'}: ${subject}`,
      text: `${user.display_name || 'En bruger'} i ${property.name} skriver:\n\n${body}\n\nDu kan ikke svare på denne e-mail. Læs hele henvendelsen, og svar her:\n${link}\n`,
    },
    en: {
      subject: `${isNew ? 'New request' : 'New reply'}: ${subject}`,
      text: `${user.display_name || 'Someone'} at ${property.name} writes:\n\n${body}\n\nYou cannot reply to this e-mail. Read the whole request and reply here:\n${link}\n`,
    },
  };
}
