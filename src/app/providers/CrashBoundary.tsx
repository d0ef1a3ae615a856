import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorView, Screen } from '../../shared/ui';

interface CrashState {
  error: Error | null;
}

export class CrashBoundary extends Component<PropsWithChildren, CrashState> {
  override state: CrashState = { error: null };

  static getDerivedStateFromError(error: Error): CrashState {
    return { error };
  }

  override render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <Screen>
        <ErrorView
          title={t('common.crash.title')}
          error={this.state.error}
          onRetry={() => this.setState({ error: null })}
        />
      </Screen>
    );
  }
}
