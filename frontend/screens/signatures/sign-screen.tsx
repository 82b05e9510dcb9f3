import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSignatureRequest } from '@/api/signatures';
import { preparePdfPages } from '@/components/files/viewer/pdf-pages';
import { RequestDetail } from '@/components/signatures/request-detail';
import { RequestList } from '@/components/signatures/request-list';
import { useRequestDate, useRequestStatus } from '@/components/signatures/request-status';
import { ActionBar } from '@/components/ui/body';
import { Button } from '@/components/ui/button';
import { ListDetail } from '@/components/ui/list-detail';
import { NotLoadedBody } from '@/components/ui/not-loaded-body';
import { Screen } from '@/components/ui/screen';
import { useProperty } from '@/lib/property';
import { useGo, useRoomForDetail, useSelection } from '@/navigation/use-go';

export function SignScreen() {
  const { t } = useTranslation(['signatures', 'common']);
  const { id, alone, select } = useSelection();
  const beside = useRoomForDetail();
  const go = useGo();
  useEffect(() => preparePdfPages(), []);
  const dateLine = useRequestDate();
  const statusOf = useRequestStatus();
  const query = useSignatureRequest(id);
  const request = query.data;

  const send = useProperty().can('send_for_signing') && (
    <Button writes small={beside} icon="send" label={t('send')} onPress={() => go.to('SendForSigning')} />
  );
  const bar =
    alone && request
      ? { title: request.title, subtitle: `${dateLine(request)} · ${statusOf(request).label}` }
      : { title: t('common:sections.sign'), actions: beside && send };

  return (
    <Screen {...bar}>
      <ListDetail
        hint={{ icon: 'edit-3', text: t('chooseOne') }}
        list={
          <View className="flex-1">
            <RequestList selected={id} onSelect={select} />
            {send && !beside && <ActionBar>{send}</ActionBar>}
          </View>
        }
        detail={
          id &&
          (request ? (
            <RequestDetail key={id} request={request} titled={!alone} refetch={query.refetch} />
          ) : (
            <NotLoadedBody query={query} />
          ))
        }
      />
    </Screen>
  );
}
