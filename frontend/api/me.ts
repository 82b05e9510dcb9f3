import type { Me, ProfileChange } from '@resident/contract/schemas';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { signOut } from './auth';
import { client } from './client';
import { useWrite } from './use-write';

export const ME_KEY = ['me'];

async function readMe(): Promise<Me> {
  await client.post('/invitations/claim');
  return (await client.get<Me>('/me')).data;
}

/** Claims waiting invitations on the way: at every launch, and whenever the app comes back into view. */
export const useMe = () => useQuery({ queryKey: ME_KEY, queryFn: readMe });

/** For screens below the one that keeps `useMe` fresh. */
export const useKnownMe = () => useQuery({ queryKey: ME_KEY, queryFn: readMe, refetchOnMount: false });

export function useRefreshMe(): () => Promise<void> {
  const queries = useQueryClient();
  return () => queries.invalidateQueries({ queryKey: ME_KEY });
}

export function useUpdateProfile() {
  const queries = useQueryClient();
  return useWrite(async (change: ProfileChange, send) => {
    const me = await send<Me>('PATCH', '/me', change);
    await queries.cancelQueries({ queryKey: ME_KEY });
    queries.setQueryData(ME_KEY, me);
  });
}

export const useDeleteAccount = () =>
  useWrite(async (_: void, send) => {
    await send('DELETE', '/me');
    signOut();
  });
