import type { SignatureRequest } from '@resident/contract/schemas';
import { View } from 'react-native';
import { CARD } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { cn } from '@/lib/cn';
import { RequestBadge, useRequestDate } from './request-status';

interface Props {
  request: SignatureRequest;
  selected?: boolean;
  onPress(): void;
}

/** The title has the row's whole width: beside a badge, a word like "generalforsamling" would break. */
export function RequestRow({ request, selected, onPress }: Props) {
  const dateLine = useRequestDate();
  return (
    <Touchable
      onPress={onPress}
      aria-current={selected}
      className={cn(CARD, 'flex-row items-center gap-3 p-3.5', selected && 'border-primary')}
    >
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
    </Touchable>
  );
}
