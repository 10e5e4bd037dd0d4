import { useTranslation } from 'react-i18next'

import { Section } from '../../components/Section'
import { QueryView } from '../../components/states/QueryView'
import { useOwnAccolades } from '../../hooks/accolades'
import { OwnAccoladeList } from './OwnAccoladeList'

export function OwnAccoladesSection() {
  const { t } = useTranslation()
  return (
    <Section title={t('accolades.ownTitle')}>
      <QueryView query={useOwnAccolades()}>
        {(accolades) => <OwnAccoladeList accolades={accolades} />}
      </QueryView>
    </Section>
  )
}
