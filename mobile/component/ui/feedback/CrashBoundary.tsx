import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { EmptyState } from './EmptyState';

interface Props {
  onBack?: () => void;
  children: ReactNode;
}

function Crashed({ onBack, onRetry }: Pick<Props, 'onBack'> & { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon="alert-circle-outline" title={t('crash.title')} hint={t('crash.body')}>
        {onBack && <Button label={t('common.back')} onPress={onBack} />}
        <Button kind="outline" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

export class CrashBoundary extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Crashed onBack={this.props.onBack} onRetry={() => this.setState({ hasCrashed: false })} />
    );
  }
}
