import type { SignatureRequest } from '@resident/contract/schemas';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignatureRequests } from '@/api/signatures';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Heading } from '@/components/ui/text';
import { useProperty } from '@/lib/property';
import { CheckCopyDialog } from './check-copy-dialog';
import { RequestRow } from './request-row';

const groupOf = ({ status, can_sign }: SignatureRequest) =>
  status !== 'open' ? 'finished' : can_sign ? 'mine' : 'others';

/** One list, so that nothing hides behind a tab: what waits for the user, then for others, then the past. */
function useGroupedRequests() {
  const open = useSignatureRequests('open');
  const finished = useSignatureRequests('finished');
  const data = useMemo(() => {
    if (!open.data || !finished.data) return undefined;
    const ended = new Set(finished.data.map(({ id }) => id));
    const waiting = open.data.filter(({ id }) => !ended.has(id));
    return [...waiting.sort((a, b) => Number(b.can_sign) - Number(a.can_sign)), ...finished.data];
  }, [open.data, finished.data]);
  return {
    data,
    error: open.error ?? finished.error,
    refetch: () => Promise.all([open.refetch(), finished.refetch()]),
    isLoadingMore: open.isLoadingMore || finished.isLoadingMore,
    loadMore: () => [open, finished].forEach((query) => query.loadMore()),
  };
}

export function RequestList({ selected, onSelect }: { selected?: string; onSelect(id: string): void }) {
  const { t } = useTranslation('signatures');
  const { can } = useProperty();
  const requests = useGroupedRequests();
  const [checking, setChecking] = useState(false);

  function renderRow(request: SignatureRequest, index: number) {
    const above = requests.data?.[index - 1];
    const group = groupOf(request);
    return (
      <>
        {(!above || groupOf(above) !== group) && (
          <Heading className={above && 'pt-2'}>{t(`groups.${group}`)}</Heading>
        )}
        <RequestRow
          request={request}
          selected={request.id === selected}
          onPress={() => onSelect(request.id)}
        />
      </>
    );
  }

  return (
    <>
      <List
        query={requests}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon="edit-3"
            title={t('empty')}
            text={t(can('send_for_signing') ? 'emptySenderText' : 'emptyText')}
          />
        }
        footer={
          Boolean(requests.data?.length) && (
            <Button
              variant="ghost"
              icon="shield"
              label={t('check.title')}
              onPress={() => setChecking(true)}
            />
          )
        }
      />
      {checking && <CheckCopyDialog onOpen={onSelect} onClose={() => setChecking(false)} />}
    </>
  );
}
