import type { SignatureRequest } from '@resident/contract/schemas';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/icon-tile';
import { RowFrame } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { RequestBadge, useRequestDate } from './request-status';

interface Props {
  request: SignatureRequest;
  selected?: boolean;
  onPress(): void;
}

/** The title has the row's whole width: beside a badge, a word like "generalforsamling" would break. */
export function RequestRow({ request, ...frame }: Props) {
  const dateLine = useRequestDate();
  return (
    <RowFrame {...frame} className="flex-row items-center gap-3">
      <IconTile
        icon={request.can_sign ? 'edit-3' : 'file-text'}
        tone={request.can_sign ? 'info' : 'neutral'}
      />
      <View className="flex-1 gap-1">
        <Text variant="strong">{request.title}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="meta" className="shrink">
            {dateLine(request)}
          </Text>
          <RequestBadge request={request} />
        </View>
      </View>
    </RowFrame>
  );
}
