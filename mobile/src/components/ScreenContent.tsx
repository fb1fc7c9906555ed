import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { spacing } from '../theme';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from './KeyboardAwareScrollView';

/** The padded, scrolling body of a form or detail screen. */
export function ScreenScrollView(props: KeyboardAwareScrollViewProps) {
  return <KeyboardAwareScrollView contentContainerStyle={styles.content} {...props} />;
}

/** The padded, virtualized body of a list screen. */
export function ScreenList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  header: { gap: spacing.md },
});
