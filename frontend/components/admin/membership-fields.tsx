import { rolesOf, type Role } from '@resident/contract/roles';
import type { Member } from '@resident/contract/schemas';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMembers } from '@/api/members';
import { useUnits } from '@/api/properties';
import { ChoiceField } from '@/components/form/choice-field';
import type { Form } from '@/hooks/use-form';
import { Failure } from '@/lib/failure';
import { useProperty } from '@/lib/property';
import { memberName } from './member-name';

export interface MembershipValues {
  email: string;
  role: Role;
  unit_id: string | null;
  /** `open` while the question is shown and unanswered. */
  household: 'none' | 'open' | 'joins' | 'takes_over';
}

/** Nobody moves into an occupied unit before the question is answered. */
export function membershipInput({ household, ...values }: MembershipValues) {
  if (household === 'open') throw new Failure('household_choice');
  return { ...values, takes_over: household === 'none' ? undefined : household === 'takes_over' };
}

/** Role and unit, and for a unit that others live in, whether the newcomer joins them or takes over. */
export function MembershipFields({ form, editing }: { form: Form<MembershipValues>; editing?: Member }) {
  const { t } = useTranslation(['admin', 'common']);
  const { control, setValue } = form.fields;
  const [unitId, email] = useWatch({ control, name: ['unit_id', 'email'] });
  const units = useUnits().data?.items ?? [];
  const members = useMembers().data?.items ?? [];

  const present =
    unitId && unitId !== editing?.unit_id ? members.filter((member) => member.unit_id === unitId) : [];
  const asks =
    present.length > 0 && !present.some((member) => member.invited_email === email.trim().toLowerCase());
  useEffect(() => setValue('household', asks ? 'open' : 'none'), [asks, unitId, setValue]);

  const roles = rolesOf(useProperty().type).map((value) => ({ value, label: t(`common:roles.${value}`) }));
  const unitOptions = [
    { value: null, label: t('noUnit') },
    ...units.map(({ id, label }) => ({ value: id, label })),
  ];
  return (
    <>
      <ChoiceField form={form} name="role" label={t('role')} options={roles} />
      <ChoiceField
        form={form}
        name="unit_id"
        as="select"
        label={t('unit')}
        hint={t('unitHint')}
        options={unitOptions}
      />
      {asks && (
        <ChoiceField
          form={form}
          name="household"
          as="radios"
          label={t('household', { names: [...new Set(present.map(memberName))].join(', ') })}
          options={[
            { value: 'joins', label: t('joins'), detail: t('joinsDetail') },
            { value: 'takes_over', label: t('takesOver'), detail: t('takesOverDetail') },
          ]}
        />
      )}
    </>
  );
}
