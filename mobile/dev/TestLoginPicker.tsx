import { View } from 'react-native'

import type { SessionTokenRead } from '../src/api/generated/types.gen'
import { buildApiUrl, httpClient } from '../src/api/httpClient'
import { AppText } from '../src/components/AppText'
import { Button } from '../src/components/Button'
import { Card } from '../src/components/Card'
import { useApiMutation } from '../src/hooks/useApiMutation'
import { useAppServices } from '../src/hooks/useAppServices'

const TEST_LOGINS = [
  { label: 'Admin', firstName: 'dana' },
  { label: 'Leader', firstName: 'omar' },
  { label: 'Member', firstName: 'maria' },
]
const SEEDING_TIMEOUT_MS = 60_000

export function TestLoginPicker() {
  const { session } = useAppServices()

  async function signInAs(firstName: string): Promise<void> {
    const url = buildApiUrl('/dev/login')
    const { data } = await httpClient.post<SessionTokenRead>(
      url,
      { firstName },
      { timeout: SEEDING_TIMEOUT_MS },
    )
    await session.signIn(data.token)
  }
  const testLogin = useApiMutation({ mutationFn: signInAs }, [])

  return (
    <Card className="gap-3">
      <AppText variant="label" color="secondary">
        Test logins to the demo church
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        {TEST_LOGINS.map(({ label, firstName }) => (
          <Button
            key={firstName}
            label={label}
            variant="tinted"
            isCompact
            isBusy={testLogin.pendingVariables === firstName}
            onPress={() => testLogin.perform(firstName)}
            className="grow"
          />
        ))}
      </View>
    </Card>
  )
}
