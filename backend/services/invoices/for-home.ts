import type { MemberCall } from '../../core/context';
import { totalsOf } from './list-invoices';

export async function invoicesForHome(call: MemberCall) {
  if (!call.can('view_invoices')) return {};
  const [pending, forMe] = await Promise.all([
    totalsOf(call, { status: 'pending' }),
    totalsOf(call, { status: 'for_me' }),
  ]);
  return { pending_invoices: pending.count, invoices_for_me: forMe.count };
}
