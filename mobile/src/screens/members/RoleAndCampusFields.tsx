import { type FieldPath, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { Role } from '../../api/generated/types.gen'
import { zRole } from '../../api/generated/zod.gen'
import { Card } from '../../components/Card'
import { ChoiceField } from '../../components/forms/ChoiceField'
import type { FieldProps } from '../../components/forms/Field'
import { useCampusOptions } from '../../hooks/campuses'

export interface RoleAndCampuses {
  role: Role
  campusIds: string[]
}

interface RoleAndCampusFieldsProps<Values extends RoleAndCampuses> {
  control: FieldProps<Values>['control']
  /** The member's saved campuses, which stay on offer even if they are archived. */
  savedCampusIds?: string[]
}

export function RoleAndCampusFields<Values extends RoleAndCampuses>({
  control,
  savedCampusIds,
}: RoleAndCampusFieldsProps<Values>) {
  const { t } = useTranslation()
  const roleName = 'role' as FieldPath<Values>
  const selectedRole = useWatch({ control, name: roleName }) as Role
  return (
    <Card className="gap-5">
      <ChoiceField
        control={control}
        name={roleName}
        label={t('members.role')}
        hint={t(`members.roleHints.${selectedRole}`)}
        options={zRole.options.map((role) => ({ value: role, label: t(`roles.${role}`) }))}
      />
      <ChoiceField
        control={control}
        name={'campusIds' as FieldPath<Values>}
        label={t('members.campuses')}
        hint={t('members.campusesHint')}
        options={useCampusOptions(savedCampusIds)}
        isMultiple
      />
    </Card>
  )
}
