import { Component, type ReactNode } from 'react';
import { reportError } from '@/platform/errors';

interface Props {
  /** Shows nothing when left out. */
  fallback?: (retry: () => void) => ReactNode;
  children: ReactNode;
}

/** Keeps a crash in one part of the app from taking down the others. */
export class Boundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
  }

  override render(): ReactNode {
    return this.state.crashed ? this.props.fallback?.(() => this.setState({ crashed: false })) : this.props.children;
  }
}
