import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Component, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { createThemedStyles, SPACE } from '../ui/theme';

interface BoundaryState {
  errorText: string | null;
}

/** Shows a recovery screen after a render error. Retrying remounts the app on the project list. */
export class RecoveryBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state: BoundaryState = { errorText: null };

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { errorText: String(error) };
  }

  override render() {
    const { errorText } = this.state;
    if (errorText === null) return this.props.children;
    return (
      <RecoveryScreen errorText={errorText} onRetry={() => this.setState({ errorText: null })} />
    );
  }
}

function RecoveryScreen({ errorText, onRetry }: { errorText: string; onRetry: () => void }) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={LifeBuoy}
          title="Something went wrong"
          message="This screen could not be shown. Everything you saved is still on this phone."
        >
          <Text selectable variant="caption" color="textSecondary" isCentered numberOfLines={4}>
            {errorText}
          </Text>
        </EmptyState>
        <Button label="Back to projects" onPress={onRetry} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: SPACE.lg },
}));
