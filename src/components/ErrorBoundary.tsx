import { Component, type ComponentType, type ReactNode } from 'react';

type Props = {
  Fallback: ComponentType<{ onRetry: () => void }>;
  onError: (error: unknown) => void;
  children: ReactNode;
};

type State = { hasError: boolean };

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    const { Fallback, children } = this.props;
    if (!this.state.hasError) return children;
    return <Fallback onRetry={() => this.setState({ hasError: false })} />;
  }
}
