import type { Me } from '@resident/contract/schemas';
import type { Query, QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onFailure } from '@/api/client';
import { ME_KEY } from '@/api/me';
import { forgetFiles } from '@/lib/files/saved-files';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';

/** A file's key names its property second, so that a write does not fetch every open file again. */
const ownerOf = ({ queryKey }: Query): unknown => queryKey[queryKey[0] === 'file' ? 1 : 0];

function dropPropertiesLeft(queries: QueryClient, { user, memberships }: Me): void {
  const kept = new Set<unknown>([...ME_KEY, ...memberships.map((held) => held.property_id)]);
  const left = new Set(
    queries
      .getQueryCache()
      .getAll()
      .map(ownerOf)
      .filter((id) => !kept.has(id)),
  );
  for (const propertyId of left) {
    queries.removeQueries({ predicate: (query) => ownerOf(query) === propertyId });
    forgetFiles(user.id, String(propertyId)).catch(() => undefined);
  }
}

/** Keeps saved data in step with the server: after being offline, after a removal, and after a change of role. */
export function useKeepInStep(queries: QueryClient, me: Me | undefined): void {
  useEffect(
    () =>
      useConnection.subscribe(
        ({ online }) => void (online && queries.invalidateQueries(undefined, { cancelRefetch: false })),
      ),
    [queries],
  );

  useEffect(
    () =>
      onFailure(({ code, details }) => {
        if (code === 'membership_removed') {
          queries.setQueryData<Me>(
            ME_KEY,
            (known) =>
              known && {
                ...known,
                memberships: known.memberships.filter(
                  (held) => held.property_id !== details.params?.property_id,
                ),
              },
          );
        }
        if (code === 'forbidden')
          void queries.invalidateQueries({ queryKey: ME_KEY }, { cancelRefetch: false });
      }),
    [queries],
  );

  useEffect(() => me && dropPropertiesLeft(queries, me), [queries, me]);

  const locale = me?.user.locale;
  useEffect(() => void (locale && useSession.setState({ locale })), [locale]);
}
