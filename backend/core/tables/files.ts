import type { FileType } from '@resident/contract/limits';
import type { Instant } from './columns';

export type FilePurpose = 'invoice' | 'document' | 'post' | 'contact' | 'report';

/** `undecided` when the check was cut short, or the file was not whole: the next sender has it checked again. */
export type PdfCheck = 'readable' | 'pdf_locked' | 'pdf_unreadable' | 'undecided';

export interface FileTables {
  files: {
    path: string;
    sha256: string;
    name: string;
    type: FileType;
    size: number;
    uploaded_by: string;
    created_at: Instant;
    property_id: string | null;
    /** Null until the upload is attached to something. */
    purpose: FilePurpose | 'released' | null;
    sweep_after: Instant | null;
    /** For a document's PDF, shortly after it is filed. */
    pdf_check: PdfCheck | null;
  };
}
