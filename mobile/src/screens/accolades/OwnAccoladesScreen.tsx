import { useTranslation } from 'react-i18next'

import { DetailScaffold } from '../../components/layouts/DetailScaffold'
import { useOwnAccolades } from '../../hooks/accolades'
import { OwnAccoladeList } from './OwnAccoladeList'

export function OwnAccoladesScreen() {
  const { t } = useTranslation()
  return (
    <DetailScaffold title={t('accolades.ownTitle')} query={useOwnAccolades()} skeletonShape="rows">
      {(accolades) => <OwnAccoladeList accolades={accolades} />}
    </DetailScaffold>
  )
}
