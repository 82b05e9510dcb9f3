import { BoardScreen } from '@/screens/posts/board-screen';
import { NewPostScreen } from '@/screens/posts/new-post-screen';
import type { Section } from '../section';

declare module '../section' {
  interface Screens {
    Board: { id?: string } | undefined;
    NewPost: undefined;
  }
}

export const board: Section = {
  name: 'board',
  icon: 'message-square',
  screens: {
    Board: { path: 'board/:id?', getComponent: () => BoardScreen },
    NewPost: { path: 'board/new', getComponent: () => NewPostScreen },
  },
};
