import { useThread } from '@/api/contact';
import { Photos } from '@/components/files/photos';
import { Body } from '@/components/ui/body';
import { Loaded } from '@/components/ui/loaded';
import { MessageCard } from '@/components/ui/message-card';
import { useProperty } from '@/lib/property';
import { CloseRequest } from './close-request';
import { ReplyForm } from './reply-form';
import { RequestRow } from './request-row';

export function ThreadView({ id }: { id: string }) {
  const { user } = useProperty();
  return (
    <Body>
      <Loaded query={useThread(id)}>
        {(thread) => (
          <>
            <RequestRow request={thread} />
            {thread.messages.map((message) => (
              <MessageCard
                key={message.id}
                message={message}
                className={message.author_id === user.id ? 'ml-6 border-tint-line' : 'mr-6'}
              >
                {message.photo_path && <Photos paths={[message.photo_path]} />}
              </MessageCard>
            ))}
            <ReplyForm id={id} closed={thread.status === 'closed'} />
            {thread.can_close && <CloseRequest id={id} />}
          </>
        )}
      </Loaded>
    </Body>
  );
}
