import { useTranslation } from 'react-i18next'

import { AppText } from '../../components/AppText'
import { Button } from '../../components/Button'
import { Card, RowGroup } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'

const GUIDE_ROWS = [
  { key: 'required', icon: 'person', tone: 'info' },
  { key: 'optional', icon: 'location', tone: 'neutral' },
  { key: 'accolades', icon: 'ribbon', tone: 'success' },
] as const

export function FileIntroduction({ onChooseFile }: { onChooseFile: () => void }) {
  const { t } = useTranslation()
  return (
    <>
      <Card className="gap-3">
        <AppText role="heading" variant="title">
          {t('rosterImport.fileTitle')}
        </AppText>
        <AppText color="secondary">{t('rosterImport.fileMessage')}</AppText>
        <Button
          label={t('rosterImport.chooseFile')}
          icon="document-attach"
          requiresConnection
          onPress={onChooseFile}
        />
        <AppText variant="secondary" className="text-center">
          {t('rosterImport.limits')}
        </AppText>
      </Card>
      <Section title={t('rosterImport.guideTitle')}>
        <RowGroup>
          {GUIDE_ROWS.map(({ key, icon, tone }) => (
            <ListRow
              key={key}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`rosterImport.guide.${key}.title`)}
              subtitle={t(`rosterImport.guide.${key}.detail`)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  )
}
