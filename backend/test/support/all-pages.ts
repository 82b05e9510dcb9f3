/** Every item of a paged list. */
export async function allPages(client, path) {
  const items = [];
  let cursor = '';
  do {
    const page = await client.ok.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  return items;
}
