import { MAX_POST_IMAGE_EDGE } from '@resident/contract/posts';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FileField } from '@/components/files/file-field';
import type { Form } from '@/hooks/use-form';
import type { EMPTY_MESSAGE } from './message-values';

/** Shrunk like a post's image, which is sharp enough and quick to send from a cellar. */
export function MessagePhoto<Values extends typeof EMPTY_MESSAGE>({ form }: { form: Form<Values> }) {
  const { t } = useTranslation('contact');
  return (
    <FileField
      form={form}
      name={'photo_path' as Path<Values>}
      label={t('photo')}
      accept="image"
      longestEdge={MAX_POST_IMAGE_EDGE}
    />
  );
}
