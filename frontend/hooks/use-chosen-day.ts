import { useState } from 'react';

/** The day that the user picked under Bookings. A phone never reloads, so memory is enough. */
export const useChosenDay = (): [string | undefined, (date: string) => void] => useState<string>();
