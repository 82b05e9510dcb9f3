import { CALLERS, MEMBERS } from '../../support/route-samples/scene';

export const ALLOWED = 'allowed';
/** 403 `forbidden`, or 404 where even the record's existence is private. */
export const REFUSED = 'refused';

const outcomes = (callers, allowed, otherwise = REFUSED) =>
  Object.fromEntries(callers.map((caller) => [caller, allowed.includes(caller) ? ALLOWED : otherwise]));

/** For what belongs to a property: the members named, and never anyone from outside it. */
export const only = (...allowed) => ({
  nobody: '401 unauthenticated',
  outsider: '404 not_found',
  removed: '403 membership_removed',
  ...outcomes(MEMBERS, allowed),
});

/** For what belongs to no property. */
export const signedIn = (...allowed) => ({ ...outcomes(CALLERS, allowed), nobody: '401 unauthenticated' });

export const members = only(...MEMBERS);
export const anyone = outcomes(CALLERS, CALLERS);
export const anyoneSignedIn = signedIn(...CALLERS);
export const notServed = outcomes(CALLERS, [], '404 not_found');
