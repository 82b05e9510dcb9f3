import { DocumentsScreen } from '@/screens/documents/documents-screen';
import type { Section } from '../section';

declare module '../section' {
  interface Screens {
    Documents: { id?: string } | undefined;
  }
}

export const documents: Section = {
  name: 'documents',
  icon: 'folder',
  screens: { Documents: { path: 'documents/:id?', component: DocumentsScreen } },
};
