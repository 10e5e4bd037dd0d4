import { useTranslation } from 'react-i18next'

import type { HeldAccoladeRead } from '../../api/generated/types.gen'
import { Notice } from '../../components/Notice'
import { useMembership } from '../../hooks/useMembership'
import { HeldAccoladeList } from './HeldAccoladeList'

export function OwnAccoladeList({ accolades }: { accolades: HeldAccoladeRead[] }) {
  const { t } = useTranslation()
  const { isAdmin } = useMembership()
  const needsRenewal = accolades.some(({ status }) => status !== 'valid')
  return (
    <>
      <HeldAccoladeList
        accolades={accolades}
        emptyMessage={t(isAdmin ? 'accolades.memberEmpty' : 'accolades.ownEmpty')}
      />
      {needsRenewal && !isAdmin && <Notice message={t('accolades.renewalHint')} />}
    </>
  )
}
