import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ErrorState } from '../../components/EmptyState';
import { useAuth } from '../../store';
import { colors } from '../../theme';

const MESSAGES = {
  loadFailed: {
    title: 'Could not read your saved work',
    hint: 'Nothing was changed or deleted. Try again, or restart the phone. Do not uninstall the app.',
  },
  newerFormat: {
    title: 'Update Swardline',
    hint: 'Your work was saved by a newer version of the app. It is safe, and opens after you update.',
  },
};

export function StartupErrorScreen({ reason }: { reason: keyof typeof MESSAGES }) {
  const { retryLoad } = useAuth();
  return (
    <SafeAreaView style={styles.screen}>
      <ErrorState {...MESSAGES[reason]} onRetry={retryLoad} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
});
