import { t } from 'i18next'
import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

import { getErrorCode } from '../api/errors'

const ERROR_VISIBILITY_MS = 6000

export function describeError(error: unknown): string {
  // A newer server may send a code that this version has no text for.
  return t(`errors.${getErrorCode(error)}`, { defaultValue: t('errors.unexpected') })
}

export function showSuccessToast(message: string): void {
  Toast.show({ type: 'success', text1: message })
  AccessibilityInfo.announceForAccessibility(message)
}

export function showErrorToast(error: unknown): void {
  const message = describeError(error)
  Toast.show({ type: 'error', text1: message, visibilityTime: ERROR_VISIBILITY_MS })
  AccessibilityInfo.announceForAccessibility(message)
}
