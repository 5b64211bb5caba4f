// An error boundary for what stands outside the router, and so outside its boundaries.
import { Component, type ReactNode } from 'react'

import { BareFault } from '@/components/shell/Fault'

interface State {
  error: Error | null
}

export class FaultBoundary extends Component<{ where: string; children: ReactNode }, State> {
  override state: State = { error: null }

  static getDerivedStateFromError(error: Error): State {
    return { error }
  }

  override render(): ReactNode {
    const { error } = this.state
    if (!error) return this.props.children
    return <BareFault error={error} where={this.props.where} retry={async () => this.setState({ error: null })} />
  }
}
