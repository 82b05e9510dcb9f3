import { create } from 'zustand';

/** Set by the outcome of calls: unreachable, timed out or 5xx means offline, and any other answer online. */
export const useConnection = create(() => ({ online: true }));

export const useOnline = (): boolean => useConnection((state) => state.online);

export function setOnline(online: boolean): void {
  if (useConnection.getState().online !== online) useConnection.setState({ online });
}
