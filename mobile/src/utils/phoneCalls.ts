import { openURL } from 'expo-linking'

import { showErrorToast } from './toasts'

/** Opens the dialer. An extension, written after an `x`, is dialed after a pause. */
export function callPhoneNumber(phoneNumber: string): void {
  openURL(`tel:${phoneNumber.replace('x', ',').replace(/[^\d+,]/g, '')}`).catch(showErrorToast)
}
