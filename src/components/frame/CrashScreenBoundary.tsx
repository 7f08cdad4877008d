import { Component, type ReactNode } from 'react';

import { i18n } from '../../i18n';
import { Button } from '../Button';
import { BlockingScreen } from './BlockingScreen';

type CrashScreenBoundaryProps = { children: ReactNode };
type CrashScreenBoundaryState = { detail: string | null };

export class CrashScreenBoundary extends Component<CrashScreenBoundaryProps, CrashScreenBoundaryState> {
  state: CrashScreenBoundaryState = { detail: null };

  static getDerivedStateFromError(error: unknown): CrashScreenBoundaryState {
    return { detail: String(error) };
  }

  render(): ReactNode {
    const { detail } = this.state;

    if (detail === null) {
      return this.props.children;
    }

    return (
      <BlockingScreen
        icon="alert-circle-outline"
        title={i18n.t('errors.failed')}
        body={i18n.t('errors.tryAgain', { detail })}
      >
        <Button label={i18n.t('common.tryAgain')} onPress={() => this.setState({ detail: null })} />
      </BlockingScreen>
    );
  }
}
