import { useTranslation } from 'react-i18next'

import type { CampusRead } from '../../api/generated/types.gen'
import { Button } from '../../components/Button'
import { Notice } from '../../components/Notice'
import { useUpdateCampus } from '../../hooks/campuses'
import { requestConfirmation } from '../../stores/confirmationStore'

export function CampusArchiveControl({ campus }: { campus: CampusRead }) {
  const { t } = useTranslation()
  const updateCampus = useUpdateCampus()

  function setArchived(isArchived: boolean): Promise<boolean> {
    return updateCampus.perform({ path: { campus_id: campus.id }, body: { isArchived } })
  }

  async function archiveCampus(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('campuses.archiveTitle', { name: campus.name }),
      message: t('campuses.archiveMessage'),
      confirmLabel: t('campuses.archive'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await setArchived(true)
    }
  }

  const buttonProps = { isCompact: true, isBusy: updateCampus.isPending, requiresConnection: true }
  return campus.isArchived ? (
    <Notice tone="warning" icon="archive" message={t('campuses.archivedNotice')}>
      <Button
        {...buttonProps}
        label={t('campuses.restore')}
        variant="secondary"
        onPress={() => setArchived(false)}
      />
    </Notice>
  ) : (
    <Button
      {...buttonProps}
      label={t('campuses.archive')}
      icon="archive-outline"
      variant="secondary"
      onPress={archiveCampus}
    />
  )
}
