import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { BrandMark } from './BrandMark';

/** Shown until fonts and saved state have loaded. Has no text, so it needs no font. */
export function Splash() {
  return (
    <View style={styles.splash}>
      <BrandMark size={96} />
      <ActivityIndicator accessibilityLabel="Starting Swardline" color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    backgroundColor: colors.page,
  },
});
