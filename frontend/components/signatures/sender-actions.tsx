import type { SignatureRequestDetail } from '@resident/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestAction } from '@/api/signatures';
import { Button } from '@/components/ui/button';
import { ConfirmWrite } from '@/components/ui/confirm-write';
import { ACTION, Actions } from '@/components/ui/dialog';
import { useProperty } from '@/lib/property';
import { useGo } from '@/navigation/use-go';

const ASKS = {
  remind: { icon: 'bell', danger: false, done: 'remindedAlready' },
  withdraw: { icon: 'corner-up-left', danger: true, done: 'withdrawn' },
} as const;

function AskFirst({ id, action, onClose }: { id: string; action: keyof typeof ASKS; onClose(): void }) {
  const { t } = useTranslation('signatures');
  const write = useRequestAction(id, action);
  const { done, ...look } = ASKS[action];

  return (
    <ConfirmWrite
      {...look}
      title={t(`${action}Title`)}
      text={t(`${action}Text`)}
      confirmLabel={t(action)}
      write={write}
      doneText={t(done)}
      onClose={onClose}
    />
  );
}

/** Remind and withdraw while a request is open; send again when it came to nothing or its file was replaced. */
export function SenderActions({ request }: { request: SignatureRequestDetail }) {
  const { t } = useTranslation('signatures');
  const { can } = useProperty();
  const go = useGo();
  const [asking, setAsking] = useState<keyof typeof ASKS>();
  const { id, document_id, status, replaced, can_remind } = request;
  const open = status === 'open';
  const superseded = request.events.at(-1)?.kind === 'superseded';
  const again =
    can('send_for_signing') && !superseded && (open ? replaced : status !== 'completed') && document_id;
  const othersMissing = request.signer_count - request.signed_count > Number(request.my_status === 'pending');

  return (
    <>
      {(open || again) && (
        <Actions>
          {open && (
            <Button
              writes
              variant="danger"
              label={t('withdraw')}
              onPress={() => setAsking('withdraw')}
              className={ACTION}
            />
          )}
          {open && !replaced && othersMissing && (
            <Button
              writes
              variant="outline"
              icon={can_remind ? 'bell' : 'check'}
              label={t(can_remind ? 'remind' : 'remindedAlready')}
              disabled={!can_remind}
              onPress={() => setAsking('remind')}
              className={ACTION}
            />
          )}
          {again && (
            <Button
              writes
              variant={open ? 'primary' : 'outline'}
              icon="send"
              label={t(replaced ? 'sendNewVersion' : 'sendAgain')}
              onPress={() => go.to('SendForSigning', { document: again, replaces: id })}
              className={ACTION}
            />
          )}
        </Actions>
      )}
      {asking && <AskFirst id={id} action={asking} onClose={() => setAsking(undefined)} />}
    </>
  );
}
