/** The SQL that the invoice services share. */
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Context, MemberCall } from '../../core/context';

/** The columns of an invoice as the API shows it. */
export const INVOICE = [
  'invoices.id',
  'invoices.property_id',
  'supplier',
  'invoice_number',
  'invoices.kind',
  'amount_ore',
  'currency',
  'due_date',
  'file_path',
  'invoices.status',
  'approvals_required',
  'invoices.uploaded_by',
  'invoices.created_at',
  'closed_at',
  sql<number>`cardinality(approved_by)`.as('approvals'),
] as const;

export const invoicesOf = ({ db, property }: MemberCall) =>
  db.selectFrom('invoices').where('invoices.property_id', '=', property.id);

const hasApproved = (userId: Expression<string>) => sql`${userId} = any(invoices.approved_by)`;
const isOwn = (userId: Expression<string>) =>
  sql`(${userId} = invoices.uploaded_by and invoices.approvals_required > 1)`;

/** The refusal that a board member would meet, or null. */
export const obstacleFor = (userId: Expression<string>) =>
  sql<'invoice_closed' | 'already_decided' | 'own_invoice' | null>`case
    when invoices.status <> 'pending' then 'invoice_closed'
    when ${hasApproved(userId)} then 'already_decided'
    when ${isOwn(userId)} then 'own_invoice'
  end`;

/** That there is no obstacle, in a form that lets the planner walk the index. */
const canDecide = (userId: Expression<string>) =>
  sql<SqlBool>`invoices.status = 'pending' and not ${hasApproved(userId)} and not ${isOwn(userId)}`;

/** True for the invoices that the caller can decide now. */
export const waitsForCaller = ({ user, can }: MemberCall) =>
  can('decide_invoices') ? canDecide(sql.val(user.id)) : sql<SqlBool>`false`;

/** Each invoice with each board member who can still decide it. */
export const withDeciders = ({ db }: Context) =>
  db
    .selectFrom('invoices')
    .innerJoin('memberships', 'memberships.property_id', 'invoices.property_id')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .where('memberships.role', '=', sql.lit('board'))
    .where('memberships.status', '=', sql.lit('active'))
    .where(canDecide(sql.ref('users.id')))
    .distinct();

export interface Place {
  due_date: string;
  entry_order: number;
}

/** Compares with a place in the order of all lists: by due date, then as entered. */
export const comes = (side: '<' | '>', { due_date, entry_order }: Place) =>
  sql<SqlBool>`(due_date, entry_order) ${sql.raw(side)} (${due_date}::date, ${entry_order}::bigint)`;
