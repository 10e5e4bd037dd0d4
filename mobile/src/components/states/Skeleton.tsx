import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '../Card'

export type SkeletonShape = 'rows' | 'detail'

function Bar({ className }: { className: string }) {
  return <View className={clsx('rounded-full bg-neutral-fill', className)} />
}

export function Skeleton({ shape = 'rows' }: { shape?: SkeletonShape }) {
  const { t } = useTranslation()
  return (
    <View role="progressbar" accessible aria-label={t('common.loading')} className="gap-3">
      {shape === 'detail' && (
        <Card className="gap-3 py-6">
          <Bar className="h-6 w-3/5" />
          <Bar className="h-3.5 w-4/5" />
          <Bar className="h-3.5 w-full" />
          <Bar className="h-3.5 w-2/5" />
        </Card>
      )}
      {Array.from({ length: shape === 'detail' ? 2 : 5 }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <Bar className="h-11 w-11" />
          <View className="flex-1 gap-2">
            <Bar className="h-4 w-3/5" />
            <Bar className="h-3 w-2/5" />
          </View>
        </Card>
      ))}
    </View>
  )
}
