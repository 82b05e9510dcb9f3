import type { Signature, SignatureEvent, SignatureRequestStatus } from '@resident/contract/schemas';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface SignatureTables {
  signature_requests: {
    id: Generated<string>;
    /** The order of sending. */
    position: Generated<number>;
    property_id: string;
    document_id: string | null;
    file_path: string | null;
    title: string;
    sha256: string;
    created_by: string;
    status: Generated<SignatureRequestStatus>;
    created_at: Instant;
    expires_at: Instant;
    reminded_at: Instant | null;
    closed_at: Instant | null;
  };
  signatures: {
    request_id: string;
    signer_id: string;
    /** These two repeat the request's, so that one index pages through a signer's history. */
    property_id: string;
    request_position: number;
    status: Generated<Signature['status']>;
    account_name: string | null;
    email: string | null;
    ip: string | null;
    device: string | null;
    typed_name: string | null;
    consent: string | null;
    signed_at: Instant | null;
    doc_sha256: string | null;
    declined_at: Instant | null;
    reason: string | null;
  };
  signature_events: {
    id: Generated<number>;
    request_id: string;
    kind: SignatureEvent['kind'];
    actor_id: string | null;
    created_at: Instant;
  };
}
