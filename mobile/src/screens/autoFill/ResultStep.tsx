import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type {
  AutoFillProposalRead,
  AutoFillResultRead,
  SkippedAssignmentRead,
} from '../../api/generated/types.gen'
import { Button } from '../../components/Button'
import { ScreenFrame, useContentPadding } from '../../components/layouts/ScreenFrame'
import { VirtualList } from '../../components/layouts/VirtualList'
import { SectionHeader } from '../../components/Section'
import { EmptyView } from '../../components/states/EmptyView'
import { usePublishAutoFill } from '../../hooks/autoFill'
import { showErrorToast } from '../../utils/toasts'
import { SkippedAssignmentCard } from './SkippedAssignmentCard'

interface ResultStepProps {
  proposal: AutoFillProposalRead
  initialResult: AutoFillResultRead
}

export function ResultStep({ proposal, initialResult }: ResultStepProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const padding = useContentPadding(true)
  const publishAutoFill = usePublishAutoFill()
  const [{ assignedCount, skipped }, setResult] = useState(initialResult)
  const [pendingItem, setPendingItem] = useState<SkippedAssignmentRead>()
  const hasSkipped = skipped.length > 0

  async function overrideAssignment(item: SkippedAssignmentRead): Promise<void> {
    setPendingItem(item)
    try {
      const assignments = [{ shiftId: item.shiftId, memberId: item.person.id, override: true }]
      const retry = await publishAutoFill.submit({ body: { assignments } })
      setResult((result) => ({
        assignedCount: result.assignedCount + retry.assignedCount,
        skipped: result.skipped.flatMap((other) => (other === item ? retry.skipped : other)),
      }))
    } catch (error) {
      showErrorToast(error)
    } finally {
      setPendingItem(undefined)
    }
  }

  return (
    <ScreenFrame
      title={t('autoFill.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <VirtualList
        data={skipped}
        keyExtractor={({ shiftId, person }) => `${shiftId}:${person.id}`}
        renderItem={({ item }) => (
          <SkippedAssignmentCard
            item={item}
            shift={proposal.shifts.find(({ id }) => id === item.shiftId)}
            isBusy={item === pendingItem}
            isDisabled={pendingItem !== undefined && item !== pendingItem}
            onOverride={() => overrideAssignment(item)}
          />
        )}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <View className="gap-3 pb-2.5">
            <EmptyView
              icon={hasSkipped ? 'alert' : 'checkmark'}
              tone={hasSkipped ? 'warning' : 'success'}
              title={t('autoFill.result.title', { count: assignedCount })}
              message={
                hasSkipped
                  ? t('autoFill.result.skippedMessage', { count: skipped.length })
                  : t('autoFill.result.message')
              }
            />
            {hasSkipped && <SectionHeader title={t('autoFill.result.skippedTitle')} />}
          </View>
        }
      />
    </ScreenFrame>
  )
}
