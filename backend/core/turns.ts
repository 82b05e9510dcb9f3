/** Helper processes work one at a time, and only one is alive at a time, which bounds memory. */

/** Most urgent first: a quick task that someone waits for, a photo, and work that nobody waits for. */
const URGENCIES = ['quick', 'slow', 'unhurried'] as const;
export type Urgency = (typeof URGENCIES)[number];

/** Ends a process that has stayed on in case there is more for it to do. */
type Dismiss = () => Promise<void>;

const waiting: { rank: number; begin(): void }[] = [];
let busy = false;
let lingering: Dismiss | undefined;

function passOn(): void {
  const next = waiting.sort((a, b) => a.rank - b.rank).shift();
  busy = next !== undefined;
  next?.begin();
}

/** Runs `work` when its turn comes. `dismiss` is called before a turn that gives another, or none. */
export async function inTurn<Result>(urgency: Urgency, work: () => Promise<Result>, dismiss?: Dismiss) {
  await new Promise<void>((begin) => {
    waiting.push({ rank: URGENCIES.indexOf(urgency), begin });
    if (!busy) passOn();
  });
  try {
    if (lingering !== dismiss) await lingering?.();
    lingering = dismiss;
    return await work();
  } finally {
    passOn();
  }
}
