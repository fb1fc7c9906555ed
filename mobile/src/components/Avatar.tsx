import { getInitials } from '@swardline/core';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors, gradients, radii } from '../theme';
import { AppText } from './AppText';

export function Avatar({ displayName }: { displayName: string }) {
  return (
    <LinearGradient
      accessible
      role="img"
      accessibilityLabel={displayName}
      colors={gradients.secondary}
      style={styles.circle}
    >
      <AppText variant="label" color={colors.onPrimary} allowFontScaling={false}>
        {getInitials(displayName)}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
