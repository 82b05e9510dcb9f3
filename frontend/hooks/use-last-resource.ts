import { useDraft } from './use-draft';

/** The id of the resource that was last booked on this device. */
export const useLastResource = () => useDraft<string>('last resource');
