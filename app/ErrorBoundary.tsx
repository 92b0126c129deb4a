import { Component, type ReactNode } from 'react';

import { CrashScreen } from './screens/CrashScreen';

interface Props {
  /** `recovering` says that this start follows a crash, and should not repeat what led to it. */
  children: (recovering: boolean) => ReactNode;
  onCrash: () => void;
}

interface State {
  cause?: string;
  recovering: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { recovering: false };

  static getDerivedStateFromError(error: unknown): State {
    return { cause: error instanceof Error ? error.message : String(error), recovering: true };
  }

  override componentDidCatch() {
    this.props.onCrash();
  }

  override render() {
    const { cause, recovering } = this.state;
    if (cause === undefined) return this.props.children(recovering);
    return <CrashScreen cause={cause} onRestart={() => this.setState({ cause: undefined })} />;
  }
}
