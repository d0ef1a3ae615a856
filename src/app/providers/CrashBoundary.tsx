import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorView, Screen } from '../../shared/ui';

interface CrashBoundaryProps extends PropsWithChildren {
  /** Shown above the error, to leave a screen that fails again. */
  header?: ReactNode;
}

interface CrashState {
  error: Error | null;
}

/** Replaces children that throw while rendering with the error and a retry. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashState> {
  override state: CrashState = { error: null };

  static getDerivedStateFromError(error: Error): CrashState {
    return { error };
  }

  override render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <Screen>
        {this.props.header}
        <ErrorView
          title={t('common.crash.title')}
          error={this.state.error}
          onRetry={() => this.setState({ error: null })}
        />
      </Screen>
    );
  }
}
