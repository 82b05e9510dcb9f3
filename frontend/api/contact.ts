import type { ContactBox } from '@resident/contract/contact';
import type {
  ContactCard,
  ContactRequest,
  ContactThread,
  List,
  NewContactMessage,
  NewContactRequest,
} from '@resident/contract/schemas';
import { useQueryClient } from '@tanstack/react-query';
import { useProperty } from '@/lib/property';
import { keyOf, usePages, useRead } from './use-read';
import { useWrite, type Send } from './use-write';

export const useContactCards = () => useRead<List<ContactCard>>(`${useProperty().path}/contacts`);

export const useRequests = (box: ContactBox) =>
  usePages<ContactRequest>(`${useProperty().path}/contact-requests`, { params: { box } });

export const useThread = (id: string) => useRead<ContactThread>(`/contact-requests/${id}`);

/** Each write answers with the thread, which is shown at once. */
function useThreadWrite<Input = void>(write: (input: Input, send: Send) => Promise<ContactThread>) {
  const queries = useQueryClient();
  return useWrite(async (input: Input, send) => {
    const thread = await write(input, send);
    queries.setQueryData(keyOf(thread.property_id, `/contact-requests/${thread.id}`), thread);
    return thread;
  });
}

export function useOpenRequest() {
  const { path } = useProperty();
  return useThreadWrite((input: NewContactRequest, send) => send('POST', `${path}/contact-requests`, input));
}

export const useReply = (id: string) =>
  useThreadWrite((input: NewContactMessage, send) => send('POST', `/contact-requests/${id}/messages`, input));

export const useCloseRequest = (id: string) =>
  useThreadWrite((_, send) => send('POST', `/contact-requests/${id}/close`));
