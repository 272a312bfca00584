import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { FullScreenState } from './ui/FullScreenState';

function CrashState({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useLocale();
  return (
    <FullScreenState
      icon="alert-circle-outline"
      color="error"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

type ErrorBoundaryState = { hasError: boolean };

/** Replaces children that throw during render with a Retry state, which mounts them again. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashState onRetry={() => this.setState({ hasError: false })} />;
  }
}
