import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { Screen } from '../ui/screen';
import { Empty } from '../ui/states';

/** A screen that fails, or whose code cannot be fetched, leaves the rest of the app working. */
export class Boundary extends Component<{ children: ReactNode }, { error?: Error }> {
  override state: { error?: Error } = {};

  static getDerivedStateFromError(error: Error): { error: Error } {
    return { error };
  }

  override render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <Screen title="Something went wrong">
        <Empty
          icon={CircleAlert}
          title="This screen could not be shown"
          hint={this.state.error.message}
          action={{ label: 'Try again', onPress: () => this.setState({ error: undefined }) }}
        />
      </Screen>
    );
  }
}
