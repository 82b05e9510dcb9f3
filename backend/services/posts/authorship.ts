import type { MemberCall } from '../../core/context';

interface Authored {
  author_id: string;
}

/** One rule for posts and comments: their author, or staff. */
export const mayDelete = ({ user, can }: MemberCall, { author_id }: Authored): boolean =>
  author_id === user.id || can('moderate');

export const withRights = <Row extends Authored>(call: MemberCall, row: Row) => ({
  ...row,
  can_delete: mayDelete(call, row),
});
