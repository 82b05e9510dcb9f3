import { MAX_FOLDERS, STANDARD_FOLDERS } from '@resident/contract/documents';
import type { DocumentFolder } from '@resident/contract/schemas';
import { compareText, matchKey } from '@resident/contract/text';
import { sql } from 'kysely';
import type { MemberCall } from '../../core/context';
import { invalid } from '../../core/errors';
import { lockName } from '../../core/locks';

/** Hops through the index from one folder to the next, so the cost follows the folders and not the documents. */
async function namesInUse({ db, property }: MemberCall, propertyWide: boolean): Promise<string[]> {
  const first = sql`select min(folder) from documents
    where property_id = ${property.id} and property_wide = ${sql.lit(propertyWide)}`;
  const { rows } = await sql<{ name: string }>`
    with recursive used (name) as (
      (${first}) union all select (${first} and folder > used.name) from used where name is not null)
    select name from used where name is not null`.execute(db);
  return rows.map((row) => row.name);
}

/** The standard folders, then the property's own. A folder used only for units is named to staff alone. */
export async function listFolders(call: MemberCall): Promise<DocumentFolder[]> {
  const shared = await namesInUse(call, true);
  const forUnits = call.can('manage_documents') ? await namesInUse(call, false) : [];
  const names = new Set([...STANDARD_FOLDERS, ...[...shared, ...forUnits].sort(compareText)]);
  return [...names].map((name) => ({ name, property_wide: shared.includes(name) }));
}

/** The folder to file under: an existing one, if the name differs from it only in case and spacing. */
export async function settleFolder(call: MemberCall, name: string): Promise<string> {
  await lockName(call.db, `folders ${call.property.id}`);
  const folders = await listFolders(call);
  const existing = folders.find((folder) => matchKey(folder.name) === matchKey(name));
  if (!existing && folders.length >= MAX_FOLDERS)
    throw invalid('folder', 'too_many_folders', { max: MAX_FOLDERS });
  return existing?.name ?? name;
}
