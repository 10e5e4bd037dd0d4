import { useState } from 'react'
import { View } from 'react-native'
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg'

import type { IncidentCategory, IncidentMonthSummary } from '../../api/generated/types.gen'
import { type ColorName, FONT_FAMILIES } from '../../theme/tokens'
import { useTheme } from '../../theme/useTheme'
import { formatWallTime } from '../../utils/wallTime'

export const CATEGORY_COLORS: Record<IncidentCategory, ColorName> = {
  medical: 'danger',
  disturbance: 'link',
  theft: 'success',
  suspicious: 'warning',
  other: 'outline',
}

const LABEL_HEIGHT = 20
const PLOT_HEIGHT = 120
const BASELINE_Y = LABEL_HEIGHT + PLOT_HEIGHT
const BAR_WIDTH_RATIO = 0.64
// Keeps a single incident from filling the whole height.
const MIN_SCALE_COUNT = 4

interface IncidentChartProps {
  months: IncidentMonthSummary[]
  /** Dims the bars of the other months. */
  selectedMonth: IncidentMonthSummary | undefined
}

/** One stacked bar for each month, with its total above it. */
export function IncidentChart({ months, selectedMonth }: IncidentChartProps) {
  const { colors } = useTheme()
  const [width, setWidth] = useState(0)
  const columnWidth = width / months.length
  const barWidth = columnWidth * BAR_WIDTH_RATIO
  const unitHeight =
    PLOT_HEIGHT / Math.max(MIN_SCALE_COUNT, ...months.map(({ totalCount }) => totalCount))
  const labelProps = {
    fill: colors.secondary,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 12,
    textAnchor: 'middle',
  } as const

  function renderMonth(month: IncidentMonthSummary, monthIndex: number) {
    const centerX = columnWidth * (monthIndex + 0.5)
    const isDimmed = selectedMonth !== undefined && selectedMonth.firstDay !== month.firstDay
    return (
      <G key={month.firstDay}>
        {stackCategories(month).map(({ category, count, cumulativeCount }) => (
          <Rect
            key={category}
            x={centerX - barWidth / 2}
            y={BASELINE_Y - cumulativeCount * unitHeight}
            width={barWidth}
            height={count * unitHeight}
            rx={3}
            fill={colors[CATEGORY_COLORS[category]]}
            stroke={colors.surface}
            opacity={isDimmed ? 0.25 : 1}
          />
        ))}
        {month.totalCount > 0 && (
          <SvgText x={centerX} y={BASELINE_Y - month.totalCount * unitHeight - 5} {...labelProps}>
            {String(month.totalCount)}
          </SvgText>
        )}
        <SvgText x={centerX} y={BASELINE_Y + 16} {...labelProps}>
          {formatWallTime(month.firstDay, 'MMMMM')}
        </SvgText>
      </G>
    )
  }

  return (
    <View
      role="img"
      accessible
      aria-label={months
        .map(({ firstDay, totalCount }) => `${formatWallTime(firstDay, 'MMMM')}: ${totalCount}`)
        .join(', ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={BASELINE_Y + LABEL_HEIGHT}>
        <Line x1={0} x2={width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.outline} />
        {width > 0 && months.map(renderMonth)}
      </Svg>
    </View>
  )
}

function stackCategories({ categories }: IncidentMonthSummary) {
  let cumulativeCount = 0
  return categories
    .filter(({ count }) => count > 0)
    .map(({ category, count }) => {
      cumulativeCount += count
      return { category, count, cumulativeCount }
    })
}
