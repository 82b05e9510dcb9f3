import { MAX_DOCUMENT_TITLE_LENGTH, MAX_FOLDER_LENGTH, STANDARD_FOLDERS } from '@resident/contract/documents';
import { matchKey } from '@resident/contract/text';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAddDocument, useDocumentFolders } from '@/api/documents';
import { useUnits } from '@/api/properties';
import { useDocumentWords } from '@/components/documents/use-document-words';
import { FileField } from '@/components/files/file-field';
import { ChoiceField } from '@/components/form/choice-field';
import { SubmitBar } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { Body } from '@/components/ui/body';
import { Screen } from '@/components/ui/screen';
import { useForm } from '@/hooks/use-form';
import { useGo } from '@/navigation/use-go';
import { toast } from '@/store/toast';

/** No folder's name starts with a space. */
const NEW_FOLDER = ' new';

export function NewDocumentScreen() {
  const { t } = useTranslation('documents');
  const words = useDocumentWords();
  const go = useGo();
  const units = useUnits().data?.items ?? [];
  const folders: readonly string[] =
    useDocumentFolders().data?.items.map(({ name }) => name) ?? STANDARD_FOLDERS;
  /** Typing "Referater" means the standard folder that is shown under that name. */
  const folderTyped = (typed: string) =>
    folders.find((name) => matchKey(words.folder(name)) === matchKey(typed)) ?? typed;

  const form = useForm({
    initial: { file_path: '', title: '', chosen_folder: '', folder: '', for_unit: false, unit_id: '' },
    toInput: ({ file_path, title, chosen_folder, folder, for_unit, unit_id }) => ({
      file_path,
      title,
      folder: chosen_folder === NEW_FOLDER ? folderTyped(folder) : chosen_folder,
      unit_id: for_unit ? unit_id : null,
    }),
    schema: (schemas) => schemas.newDocument,
    shownAt: { folder: 'chosen_folder' },
    write: useAddDocument(),
    draft: 'new-document',
    onDone({ id }) {
      toast(t('uploaded'));
      go.replace('Documents', { id });
    },
  });
  const { control, getValues, setValue, clearErrors } = form.fields;
  const [chosenFolder, forUnit] = useWatch({ control, name: ['chosen_folder', 'for_unit'] });

  function suggestTitle({ name }: { name: string }): void {
    if (getValues('title')) return;
    setValue('title', name.replace(/\.\w+$/, ''));
    clearErrors('title');
  }

  return (
    <Screen title={t('uploadDocument')}>
      <Body className="gap-5">
        <FileField form={form} name="file_path" label={t('form.file')} onUploaded={suggestTitle} />
        <TextField form={form} name="title" label={t('form.title')} maxLength={MAX_DOCUMENT_TITLE_LENGTH} />
        <ChoiceField
          form={form}
          name="chosen_folder"
          label={t('form.folder')}
          as={folders.length > 11 ? 'select' : 'pills'}
          options={[
            ...folders.map((value) => ({ value, label: words.folder(value) })),
            { value: NEW_FOLDER, label: t('form.newFolder') },
          ]}
        />
        {chosenFolder === NEW_FOLDER && (
          <TextField
            form={form}
            name="folder"
            label={t('form.newFolderName')}
            maxLength={MAX_FOLDER_LENGTH}
          />
        )}
        <ChoiceField
          form={form}
          name="for_unit"
          label={t('form.scope')}
          as="radios"
          options={[
            { value: false, label: t('form.everyone') },
            { value: true, label: t('form.oneUnit'), detail: t('form.oneUnitDetail') },
          ]}
        />
        {forUnit && (
          <ChoiceField
            form={form}
            name="unit_id"
            label={t('form.unit')}
            as="select"
            options={units.map(({ id, label }) => ({ value: id, label }))}
          />
        )}
      </Body>
      <SubmitBar form={form} label={t('uploadDocument')} />
    </Screen>
  );
}
