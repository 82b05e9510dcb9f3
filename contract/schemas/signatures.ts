import { z } from 'zod';
import { LOCALES } from '../locale';
import { ROLES } from '../roles';
import { MAX_SIGNERS } from '../signing';
import { id, instant, line, out, pageQuery, prose, sha256 } from './common';

const requestStatus = z.enum(['open', 'completed', 'declined', 'expired', 'withdrawn']);
export type SignatureRequestStatus = z.infer<typeof requestStatus>;

const signerStatus = z.enum(['pending', 'signed', 'declined']);

export const signatureRequest = z.object({
  id: out.id,
  property_id: out.id,
  /** Null once the document is deleted, which only one that nobody has signed can be. */
  document_id: out.id.nullable(),
  /** Title and hash are the document's as it was sent. */
  title: z.string(),
  sha256: z.string(),
  created_by: out.id,
  sender_name: out.personName,
  status: requestStatus,
  created_at: out.instant,
  expires_at: out.instant,
  closed_at: out.instant.nullable(),
  signer_count: z.number(),
  signed_count: z.number(),
  /** Null for a caller who is not a signer. */
  my_status: signerStatus.nullable(),
  /** The document now has other bytes than those that were sent. */
  replaced: z.boolean(),
  can_sign: z.boolean(),
});
export type SignatureRequest = z.infer<typeof signatureRequest>;

const signature = z.object({
  request_id: out.id,
  signer_id: out.id,
  status: signerStatus,
  /** Name and address are the account's at the time of the answer. */
  name: out.personName,
  email: z.string().nullable(),
  typed_name: z.string().nullable(),
  consent: z.string().nullable(),
  signed_at: out.instant.nullable(),
  doc_sha256: z.string().nullable(),
  declined_at: out.instant.nullable(),
  reason: z.string().nullable(),
  /** These two are null for a co-signer. */
  ip: z.string().nullable(),
  device: z.string().nullable(),
});
export type Signature = z.infer<typeof signature>;

const signatureEvent = z.object({
  id: z.number(),
  kind: z.enum([
    'sent',
    'opened',
    'reminded',
    'signed',
    'declined',
    'completed',
    'expired',
    'withdrawn',
    'superseded',
    'signer_left',
    'document_deleted',
  ]),
  /** Null for what happened by itself. */
  actor_id: out.id.nullable(),
  actor_name: out.personName,
  created_at: out.instant,
});
export type SignatureEvent = z.infer<typeof signatureEvent>;

export const signatureRequestDetail = signatureRequest.extend({
  /** The pinned file. Null if it is deleted, or the caller may no longer read it. */
  file_path: z.string().nullable(),
  can_manage: z.boolean(),
  can_remind: z.boolean(),
  has_receipt: z.boolean(),
  signatures: z.array(signature),
  events: z.array(signatureEvent),
});
export type SignatureRequestDetail = z.infer<typeof signatureRequestDetail>;

export const signatureQuery = pageQuery.extend({
  status: z.enum([...requestStatus.options, 'finished']).optional(),
  sha256: sha256.optional(),
});
export type SignatureQuery = z.infer<typeof signatureQuery>;

export const newSignatureRequest = z.object({
  document_id: id,
  signer_ids: z
    .array(id)
    .overwrite((ids) => [...new Set(ids)])
    .min(1, 'signers_required')
    .max(MAX_SIGNERS),
  expires_at: instant.nullish(),
  /** An earlier request for the document, which is withdrawn if it is still open. */
  replaces_id: id.optional(),
});
export type NewSignatureRequest = z.infer<typeof newSignatureRequest>;

export const signing = z.object({
  typed_name: line(100, 0).refine((name) => /[\p{L}\p{N}]/u.test(name), 'full_name_required'),
  sha256,
  /** The language in which the consent wording was shown. */
  locale: z.enum(LOCALES).optional(),
});
export type Signing = z.infer<typeof signing>;

export const signingForm = signing
  .pick({ typed_name: true })
  .extend({ consent: z.boolean().refine(Boolean, 'consent_required') });

export const declining = z.object({ reason: prose(500, 0).nullish() });
export type Declining = z.infer<typeof declining>;

export const receiptQuery = z.object({ locale: z.enum(LOCALES).optional() });

export const possibleSigner = z.object({
  id: out.id,
  name: z.string(),
  roles: z.array(z.enum(ROLES)),
  unit_labels: z.array(z.string()),
  /** Lives in the unit that the document belongs to. */
  in_unit: z.boolean(),
});
export type PossibleSigner = z.infer<typeof possibleSigner>;

export const signaturesOnHome = { unsigned_documents: z.number() };
