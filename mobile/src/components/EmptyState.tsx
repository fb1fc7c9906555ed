import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { colors, iconSizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** The action that resolves the empty state. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <Icon name={icon} size={iconSizes.emptyState} color={colors.inputOutline} />
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      {hint ? (
        <AppText color={colors.textMuted} isCentered>
          {hint}
        </AppText>
      ) : null}
      {children}
    </ScrollView>
  );
}

export function LoadingState({ label }: { label: string }) {
  return (
    <View style={styles.container}>
      <ActivityIndicator accessibilityLabel={label} size="large" color={colors.primary} />
      <AppText color={colors.textMuted} isCentered>
        {label}
      </AppText>
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  hint: string;
  onRetry: () => void;
}

export function ErrorState({ title, hint, onRetry }: ErrorStateProps) {
  return (
    <EmptyState icon="alert-circle-outline" title={title} hint={hint}>
      <Button label="Retry" icon="refresh-outline" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
