import { useState } from 'react';

const KEY = 'chosen-day';

/** Outlasts a reload, but not the browser's tab. In the address, each change of day would redraw the navigators. */
export function useChosenDay(): [string | undefined, (date: string) => void] {
  const [date, setDate] = useState(() => sessionStorage.getItem(KEY) ?? undefined);

  function choose(next: string): void {
    setDate(next);
    sessionStorage.setItem(KEY, next);
  }
  return [date, choose];
}
