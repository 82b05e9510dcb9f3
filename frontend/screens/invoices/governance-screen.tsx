import { useTranslation } from 'react-i18next';
import { useGovernance } from '@/api/invoices';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Heading } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';

const LOOK = {
  board_joined: { icon: 'user-plus', tone: 'good' },
  board_left: { icon: 'user-minus', tone: 'neutral' },
  approvals_required: { icon: 'sliders', tone: 'waiting' },
} as const;

export function GovernanceScreen() {
  const { t } = useTranslation('invoices');
  const { moment, together } = useWords();
  const changes = useGovernance();
  const present = changes.first;

  return (
    <Screen title={t('governance')}>
      <List
        query={changes}
        header={
          present && (
            <>
              <Row
                icon="users"
                title={t('rule', { count: present.approvals_required })}
                detail={
                  present.board.length > 0 ? t('boardNow', { names: together(present.board) }) : t('noBoard')
                }
              />
              <Heading className="mt-2">{t('changesTitle')}</Heading>
            </>
          )
        }
        renderItem={({ kind, actor_name, created_at, ...values }) => (
          <Row
            {...LOOK[kind]}
            title={t(`changes.${kind}`, values)}
            detail={t('changedBy', { when: moment(created_at), name: actor_name })}
          />
        )}
        empty={<EmptyState icon="list" tone="neutral" title={t('noChanges')} text={t('noChangesText')} />}
      />
    </Screen>
  );
}
