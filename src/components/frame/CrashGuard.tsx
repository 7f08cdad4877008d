import { Component, type ReactNode } from 'react';

import { i18n } from '../../i18n';
import { Button } from '../Button';
import { FullStop } from './FullStop';

type CrashGuardProps = { children: ReactNode };
type CrashGuardState = { detail: string | null };

export class CrashGuard extends Component<CrashGuardProps, CrashGuardState> {
  state: CrashGuardState = { detail: null };

  static getDerivedStateFromError(error: unknown): CrashGuardState {
    return { detail: String(error) };
  }

  render(): ReactNode {
    const { detail } = this.state;
    if (detail === null) return this.props.children;
    return (
      <FullStop
        icon="alert-circle-outline"
        title={i18n.t('errors.failed')}
        body={i18n.t('errors.tryAgain', { detail })}
      >
        <Button label={i18n.t('common.tryAgain')} onPress={() => this.setState({ detail: null })} />
      </FullStop>
    );
  }
}
