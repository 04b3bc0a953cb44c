import { Component, type ReactNode } from 'react';

import { EmptyView } from '@/components/ui/empty-view';
import { Screen } from '@/components/ui/screen';
import { UiProvider } from '@/components/ui/ui-provider';

interface ErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

/** Mounted outside the app's UiProvider, so that it also catches an error in a sheet. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <UiProvider>
        <Screen>
          <EmptyView
            icon="construct-outline"
            title="Something went wrong"
            message="Drillside couldn’t show that screen. Your drafts and unsent messages are still on this phone."
            action={{
              label: 'Start again',
              icon: 'refresh',
              onPress: () => this.setState({ hasError: false }),
            }}
          />
        </Screen>
      </UiProvider>
    );
  }
}
