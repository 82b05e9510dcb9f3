import { BoardScreen } from '@/screens/posts/board-screen';
import type { Section } from '../section';

declare module '../section' {
  interface Screens {
    Board: { id?: string } | undefined;
  }
}

export const board: Section = {
  name: 'board',
  icon: 'message-square',
  screens: { Board: { path: 'board/:id?', component: BoardScreen } },
};
