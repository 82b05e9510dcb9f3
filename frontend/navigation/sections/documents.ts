import { DocumentsScreen } from '@/screens/documents/documents-screen';
import { NewDocumentScreen } from '@/screens/documents/new-document-screen';
import type { Section } from '../section';

declare module '../section' {
  interface Screens {
    Documents: { id?: string } | undefined;
    NewDocument: undefined;
  }
}

export const documents: Section = {
  name: 'documents',
  icon: 'folder',
  screens: {
    Documents: { path: 'documents/:id?', getComponent: () => DocumentsScreen },
    NewDocument: { path: 'documents/new', getComponent: () => NewDocumentScreen, can: 'manage_documents' },
  },
};
