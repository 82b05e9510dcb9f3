import type { SignatureRequestDetail } from '@resident/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSign } from '@/api/signatures';
import { useForm } from '@/hooks/use-form';
import { hasCode } from '@/lib/failure';
import { useLocale } from '@/lib/i18n';
import { toast } from '@/store/toast';
import type { PinnedFile } from './use-pinned-file';

/** The signer's form, and the detour through "Document changed; reload." that keeps what they typed. */
export function useSigning(request: SignatureRequestDetail, file: PinnedFile, refetch: () => unknown) {
  const { t } = useTranslation('signatures');
  const [blocked, setBlocked] = useState(false);
  const [reloaded, setReloaded] = useState(false);
  const write = useSign(request.id, { sha256: file.sha256, locale: useLocale() });
  const form = useForm({
    initial: { typed_name: '', consent: false },
    schema: (schemas) => schemas.signingForm,
    write,
    onDone: () => toast(t('signed')),
  });

  const awaited = request.status === 'open' && request.my_status === 'pending' && request.file_path !== null;
  return {
    // A replacement does not take the form from under someone's hands: it goes once they have reloaded.
    offered: awaited && !(request.replaced && reloaded),
    changed: blocked || hasCode(write.error, 'doc_changed'),
    form: {
      ...form,
      error: hasCode(form.error, 'doc_changed') ? undefined : form.error,
      submit: () => (file.differs || request.replaced ? setBlocked(true) : form.submit()),
    },
    reload(): void {
      setBlocked(false);
      setReloaded(true);
      write.reset();
      form.fields.setValue('consent', false);
      refetch();
      file.source.refetch();
    },
  };
}

export type Signing = ReturnType<typeof useSigning>;
