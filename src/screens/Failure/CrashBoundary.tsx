import * as SplashScreen from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { t } from '@/i18n';

import { FailureScreen } from './FailureScreen';

interface CrashBoundaryProps extends PropsWithChildren {
  onCrash: (error: unknown) => void;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Reports render errors and uncaught errors, and replaces a crashed tree with a retry screen. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  override state: CrashBoundaryState = { hasCrashed: false };

  private readonly defaultErrorHandler = ErrorUtils.getGlobalHandler();

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidMount(): void {
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      this.props.onCrash(error);
      this.defaultErrorHandler(error, isFatal);
    });
  }

  override componentWillUnmount(): void {
    ErrorUtils.setGlobalHandler(this.defaultErrorHandler);
  }

  override componentDidCatch(error: unknown): void {
    // A crash in the first render would otherwise stay hidden behind the splash screen.
    SplashScreen.hide();
    this.props.onCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <FailureScreen
        title={t('app.crashed')}
        detail={t('app.crashedDetail')}
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
