import type { PropertyDocument, SignatureRequestDetail } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { usePossibleSigners, useSignatureRequest } from '@/api/signatures';
import { useRead } from '@/api/use-read';
import { DocumentChoice, DocumentPicker } from '@/components/signatures/document-picker';
import { SendForm } from '@/components/signatures/send-form';
import { Body } from '@/components/ui/body';
import { Button } from '@/components/ui/button';
import { NotLoaded } from '@/components/ui/loaded';
import { FailureNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { hasCode } from '@/lib/failure';
import { useParams } from '@/navigation/section';
import { useGo } from '@/navigation/use-go';
import { toast } from '@/store/toast';

function SendDocument({ id, replaces }: { id: string; replaces?: string }) {
  const { t } = useTranslation('signatures');
  const go = useGo();
  const document = useRead<PropertyDocument>(`/documents/${id}`);
  const people = usePossibleSigners(id);
  const earlier = useSignatureRequest(replaces);

  function onSent(request: SignatureRequestDetail): void {
    toast(t('sent'));
    go.to('Sign', { id: request.id });
  }

  const another = (
    <Button small variant="outline" label={t('changeDocument')} onPress={() => go.to('SendForSigning', {})} />
  );
  const header = document.data && <DocumentChoice document={document.data} trailing={!replaces && another} />;
  const unsignable = hasCode(people.error, 'invalid');
  if (document.data && people.data && !unsignable && (earlier.data || !replaces)) {
    return (
      <SendForm
        document={document.data}
        people={people.data.items}
        earlier={earlier.data}
        header={header}
        onSent={onSent}
      />
    );
  }
  return (
    <Body>
      {header}
      {unsignable ? (
        <FailureNotice error={people.error} />
      ) : (
        <NotLoaded query={[document, people, earlier].find(({ error }) => error) ?? people} />
      )}
    </Body>
  );
}

export function SendScreen() {
  const { t } = useTranslation('signatures');
  const { document, replaces } = useParams<'SendForSigning'>();
  const go = useGo();
  return (
    <Screen title={t('send')}>
      {document ? (
        <SendDocument key={document} id={document} replaces={replaces} />
      ) : (
        <DocumentPicker onPick={(id) => go.to('SendForSigning', { document: id })} />
      )}
    </Screen>
  );
}
