import { act, fireEvent, screen } from '@testing-library/react-native'
import type { ComponentType } from 'react'

import type { EventRead } from '../../src/api/generated/types.gen'
import { buildAccount } from '../support/accounts'
import { fakeServer, matchPath } from '../support/fakeServer'
import { renderScreen } from '../support/renderScreen'
import { launchServices, signIn } from '../support/services'

/** Renders a screen of `event` and its first shift. */
export async function renderAsLeader(Screen: ComponentType<any>, event: EventRead): Promise<void> {
  fakeServer.onGet(matchPath(`/events/${event.id}`)).reply(200, event)
  const services = await signIn(await launchServices(), buildAccount('leader'))
  renderScreen(services, Screen, { eventId: event.id, shiftId: event.shifts[0].id })
}

/** Presses the last match of each name, so a dialog's button wins over the one under it. */
export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    const buttons = await screen.findAllByRole('button', { name })
    await act(async () => void fireEvent.press(buttons[buttons.length - 1]))
  }
}
