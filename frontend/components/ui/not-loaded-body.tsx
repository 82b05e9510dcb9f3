import type { ComponentProps } from 'react';
import { Body } from './body';
import { NotLoaded } from './loaded';

/** Takes the place of a screen's content and action bar until their data is there. */
export function NotLoadedBody(props: ComponentProps<typeof NotLoaded>) {
  return (
    <Body>
      <NotLoaded {...props} />
    </Body>
  );
}
