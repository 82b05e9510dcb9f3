import { create } from 'zustand';

/** A newer website is saved and starts at the next reload, which is the user's to choose. */
export const useUpdate = create(() => ({ ready: false }));
