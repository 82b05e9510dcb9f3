import { Component, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Porch } from '@/components/ui/porch';
import { i18n } from '@/lib/i18n';
import { device } from '@/lib/platform/device';

/** A part of the app that fails to load or draw leaves a way forward, not a blank page. */
export class CrashBoundary extends Component<{ children: ReactNode }> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Porch title={i18n.t('cannotShow')} text={i18n.t('auth:crashed')}>
        <Button icon="refresh-cw" label={i18n.t('retry')} onPress={device.restart} />
      </Porch>
    );
  }
}
