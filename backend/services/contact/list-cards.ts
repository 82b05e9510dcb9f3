import { CONTACT_ROLES } from '@resident/contract/contact';
import type { ContactCard } from '@resident/contract/schemas';
import { compareText } from '@resident/contract/text';
import type { MemberCall } from '../../core/context';
import { peopleIn } from '../people';

export const listCards = (call: MemberCall): Promise<ContactCard[]> =>
  Promise.all(
    CONTACT_ROLES.map(async (role) => {
      const people = await peopleIn(call, call.property.id, { role });
      return { role, people: people.sort((a, b) => compareText(a.display_name, b.display_name)) };
    }),
  );
