import { Component, type ReactNode } from 'react';
import { t } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';

interface Props {
  /** Called before the children mount again. */
  onRestart: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { error: Error | null }> {
  state = { error: null };

  static getDerivedStateFromError(error: Error): { error: Error } {
    return { error };
  }

  private readonly restart = (): void => {
    this.props.onRestart();
    this.setState({ error: null });
  };

  render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crashTitle')}
        detail={t('common.crashDetail')}
      >
        <Button label={t('common.crashAction')} onPress={this.restart} />
        <Text variant="meta" color="muted" centered selectable>
          {describeError(this.state.error)}
        </Text>
      </EmptyState>
    );
  }
}
