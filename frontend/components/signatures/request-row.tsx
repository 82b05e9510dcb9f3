import type { SignatureRequest } from '@resident/contract/schemas';
import { Row } from '@/components/ui/row';
import { RequestBadge, useRequestDate } from './request-status';

interface Props {
  request: SignatureRequest;
  selected?: boolean;
  onPress(): void;
}

export function RequestRow({ request, ...row }: Props) {
  const dateLine = useRequestDate();
  return (
    <Row
      {...row}
      icon={request.can_sign ? 'edit-3' : 'file-text'}
      tone={request.can_sign ? 'info' : 'neutral'}
      title={request.title}
      detail={dateLine(request)}
      trailing={<RequestBadge request={request} />}
    />
  );
}
