import type { OutboxOperation } from '../outbox/types'
import { profilePhotoOperation } from './profilePhoto'

export const PROFILE_OPERATIONS: OutboxOperation<never>[] = [profilePhotoOperation]
