import type {
  Declining,
  List,
  NewSignatureRequest,
  PossibleSigner,
  SignatureRequest,
  SignatureRequestDetail,
  Signing,
} from '@resident/contract/schemas';
import { MINUTE } from '@resident/contract/time';
import { useQueryClient } from '@tanstack/react-query';
import { useProperty } from '@/lib/property';
import { client } from './client';
import { get, keyOf, usePages, useRead } from './use-read';
import { useWrite, type Send } from './use-write';

export const useSignatureRequests = (status: 'open' | 'finished') =>
  usePages<SignatureRequest>(`${useProperty().path}/signatures`, { params: { status } });

/** A board often signs together, so an open screen follows the others' answers. */
export const useSignatureRequest = (id: string | undefined) =>
  useRead<SignatureRequestDetail>(`/signatures/${id}`, {
    enabled: id !== undefined,
    refetchInterval: MINUTE / 2,
  });

export const usePossibleSigners = (documentId: string) =>
  useRead<List<PossibleSigner>>(`/documents/${documentId}/signers`);

/** The requests for a file with this hash, among those that the user may see. */
export const findRequestsFor = async (propertyPath: string, sha256: string): Promise<SignatureRequest[]> =>
  (await get<List<SignatureRequest>>(`${propertyPath}/signatures`, { sha256 })).items;

/** Only adds a line to the timeline, so nobody is troubled if it fails. */
export const noteOpened = (id: string): void =>
  void client.post(`/signatures/${id}/opened`).catch(() => undefined);

/** Every write answers with the request as it now stands, which the screen can show at once. */
function useRequestWrite<Input = void>(write: (input: Input, send: Send) => Promise<SignatureRequestDetail>) {
  const queries = useQueryClient();
  const property = useProperty();
  return useWrite(async (input: Input, send) => {
    const request = await write(input, send);
    queries.setQueryData(keyOf(property.id, `/signatures/${request.id}`), request);
    return request;
  });
}

export function useSendForSigning() {
  const { path } = useProperty();
  return useRequestWrite((input: NewSignatureRequest, send) => send('POST', `${path}/signatures`, input));
}

/** `shown` is the hash of the bytes on screen and the language of the consent wording. */
export const useSign = (id: string, shown: Partial<Omit<Signing, 'typed_name'>>) =>
  useRequestWrite(({ typed_name }: Pick<Signing, 'typed_name'>, send) =>
    send('POST', `/signatures/${id}/sign`, { typed_name, ...shown }),
  );

export const useDecline = (id: string) =>
  useRequestWrite((input: Declining, send) => send('POST', `/signatures/${id}/decline`, input));

export const useRequestAction = (id: string, action: 'remind' | 'withdraw') =>
  useRequestWrite((_: void, send) => send('POST', `/signatures/${id}/${action}`));
