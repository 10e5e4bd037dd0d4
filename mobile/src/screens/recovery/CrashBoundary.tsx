import { Component, type PropsWithChildren } from 'react'

import { RecoveryScreen } from './RecoveryScreen'

interface CrashBoundaryProps extends PropsWithChildren {
  onCrash: (error: unknown) => void
  /** Runs before the screens mount again. */
  onRecover: () => void
}

export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false }

  static getDerivedStateFromError() {
    return { hasCrashed: true }
  }

  componentDidCatch(error: unknown): void {
    this.props.onCrash(error)
  }

  private readonly recover = (): void => {
    this.props.onRecover()
    this.setState({ hasCrashed: false })
  }

  render() {
    return this.state.hasCrashed ? <RecoveryScreen onRecover={this.recover} /> : this.props.children
  }
}
