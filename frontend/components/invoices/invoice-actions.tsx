import type { InvoiceDetail } from '@resident/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionBar } from '@/components/ui/body';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useProperty } from '@/lib/property';
import { useGo } from '@/navigation/use-go';
import { toast } from '@/store/toast';
import { ApproveDialog, RejectDialog, WithdrawDialog } from './decision-dialogs';

const DIALOGS = { approve: ApproveDialog, reject: RejectDialog, withdraw: WithdrawDialog };

interface Props {
  invoice: InvoiceDetail;
  onOpen(id: string): void;
  /** Nothing more waits for this person. */
  onFinished(): void;
}

/** The pinned bar: what this person can do with the invoice, or why they cannot decide. */
export function InvoiceActions({ invoice, onOpen, onFinished }: Props) {
  const { t } = useTranslation('invoices');
  const { can } = useProperty();
  const go = useGo();
  const [asking, setAsking] = useState<keyof typeof DIALOGS>();
  const { id, status, supplier, cannot_decide: obstacle, queue } = invoice;
  const mayWithdraw = can('enter_invoices') && status === 'pending';
  const mayEnterAgain = can('enter_invoices') && (status === 'withdrawn' || status === 'rejected');
  const next = obstacle && queue.next_id;
  const Dialog = asking && DIALOGS[asking];

  function done({ queue: { next_id } }: InvoiceDetail): void {
    if (asking) toast(t(`done.${asking}`, { supplier }));
    setAsking(undefined);
    if (asking === 'withdraw') return;
    if (next_id) onOpen(next_id);
    else onFinished();
  }

  return (
    <>
      {(status === 'pending' || mayEnterAgain || next) && (
        <ActionBar>
          {obstacle && obstacle !== 'invoice_closed' && (
            <Text variant="meta" className="text-center">
              {t(`cannotDecide.${obstacle}`)}
            </Text>
          )}
          <View className="flex-row flex-wrap gap-2.5">
            {mayWithdraw && (
              <Button
                writes
                variant="outline"
                label={t('withdraw')}
                onPress={() => setAsking('withdraw')}
                className="grow"
              />
            )}
            {mayEnterAgain && (
              <Button
                writes
                icon="edit-3"
                label={t('enterAgain')}
                onPress={() => go.to('NewInvoice', { from: id })}
                className="grow"
              />
            )}
            {next && (
              <Button
                variant="outline"
                icon="arrow-right"
                label={t('next')}
                onPress={() => onOpen(next)}
                className="grow"
              />
            )}
            {!obstacle && (
              <>
                <Button
                  writes
                  variant="danger"
                  label={t('reject')}
                  onPress={() => setAsking('reject')}
                  className="grow"
                />
                <Button
                  writes
                  icon="check"
                  label={t('approve')}
                  onPress={() => setAsking('approve')}
                  className="grow-[5]"
                />
              </>
            )}
          </View>
        </ActionBar>
      )}
      {Dialog && <Dialog invoice={invoice} onClose={() => setAsking(undefined)} onDone={done} />}
    </>
  );
}
