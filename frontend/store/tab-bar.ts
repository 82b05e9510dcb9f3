import { create } from 'zustand';

/** On phones the tabs give way to a detail's or a form's own actions. */
export const useTabBar = create(() => ({ hidden: false }));
