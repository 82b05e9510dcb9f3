import { describe } from '@resident/contract/errors';
import { CONSENT } from '@resident/contract/signing';
import { matchKey } from '@resident/contract/text';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckboxField } from '@/components/form/choice-field';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { FailureNotice, Notice } from '@/components/ui/notice';
import { useLocale } from '@/lib/i18n';
import { useProperty } from '@/lib/property';
import { DeclineDialog } from './decline-dialog';
import type { Signing } from './use-signing';

interface Props {
  id: string;
  signing: Signing;
  /** The document is on screen, and its hash is known. */
  ready: boolean;
}

/** Any name is taken as typed. A spouse on a shared tablet should still know whose signature this becomes. */
function OtherName({ form }: Pick<Signing, 'form'>) {
  const { t } = useTranslation('signatures');
  const name = useProperty().user.display_name;
  const typed = useWatch({ control: form.fields.control, name: 'typed_name' });
  if (matchKey(name).startsWith(matchKey(typed))) return null;
  return <Notice tone="waiting" icon="user" text={t('otherName', { name })} />;
}

export function SignForm({ id, signing: { form, changed, reload }, ready }: Props) {
  const { t } = useTranslation('signatures');
  const locale = useLocale();
  const { label, statement } = CONSENT[locale];
  const [declining, setDeclining] = useState(false);
  return (
    <>
      <View className="flex-row flex-wrap items-end gap-x-5 gap-y-1.5">
        <TextField
          form={form}
          name="typed_name"
          label={t('fullName')}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          className="shrink grow basis-56"
        />
        <CheckboxField
          form={form}
          name="consent"
          label={label}
          hint={statement}
          className="shrink grow basis-80"
        />
      </View>
      <OtherName form={form} />
      {changed && <Notice tone="bad" text={describe({ code: 'doc_changed' }, locale)} />}
      <FailureNotice error={form.error} onRetry={form.submit} />
      <View className="flex-row flex-wrap gap-2.5">
        <Button writes variant="danger" label={t('decline')} onPress={() => setDeclining(true)} />
        {changed ? (
          <Button icon="refresh-cw" label={t('reload')} onPress={reload} className="grow" />
        ) : (
          <Button
            writes
            icon="edit-3"
            label={t('sign')}
            disabled={!ready}
            busy={form.busy}
            onPress={form.submit}
            className="grow"
          />
        )}
      </View>
      {declining && <DeclineDialog id={id} onClose={() => setDeclining(false)} />}
    </>
  );
}
