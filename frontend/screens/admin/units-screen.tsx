import type { Unit } from '@resident/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '@/api/properties';
import { UnitDialog } from '@/components/admin/unit-dialog';
import { ActionBar } from '@/components/ui/body';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useGo } from '@/navigation/use-go';

export function UnitsScreen() {
  const { t } = useTranslation('admin');
  const go = useGo();
  const { data, error, refetch } = useUnits();
  const [editing, setEditing] = useState<Unit>();
  return (
    <Screen title={t('units')} subtitle={data && t('unitCount', { count: data.items.length })}>
      <List
        query={{ data: data?.items, error, refetch }}
        empty={<EmptyState icon="grid" title={t('noUnits')} text={t('noUnitsText')} />}
        renderItem={(unit) => <Row icon="home" title={unit.label} onPress={() => setEditing(unit)} />}
      />
      <ActionBar>
        <Button writes icon="plus" label={t('addUnits')} onPress={() => go.to('AddUnits')} />
      </ActionBar>
      {editing && <UnitDialog unit={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
