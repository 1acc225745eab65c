import { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useLocalizer } from '../hooks/useLocalizer';
import type { Logger } from '../services/logger/logger';
import { useTheme } from '../theme';
import { EmptyState } from './EmptyState';

function CrashScreen({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  return (
    <ScrollView style={{ backgroundColor: colors.page }} contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState
        icon="bandage-outline"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
        action={{ label: t('errors.crashAction'), onPress: onReset }}
      />
    </ScrollView>
  );
}

/** Replaces `children` after a render error. Resetting remounts them, which starts navigation at Home. */
export class ErrorBoundary extends Component<{ logger: Logger; children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.logger.logError('render', error);
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onReset={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
