import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { useConfirm } from './ConfirmProvider';

interface DraftBannerProps {
  message: string;
  /** Names the draft in the confirmation and in the buttons' screen-reader labels. */
  name: string;
  onResume: () => void;
  /** Called after the user confirms. */
  onDiscard: () => void;
}

/** Offers to resume or discard interrupted work. Floats over the map. */
export function DraftBanner({ message, name, onResume, onDiscard }: DraftBannerProps) {
  const requestConfirmation = useConfirm();

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: `Discard your unsaved work on ${name}?`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <View style={styles.banner}>
      <AppText
        variant="label"
        color={tones.warning.foreground}
        numberOfLines={2}
        style={styles.text}
      >
        {message}
      </AppText>
      <Button
        variant="text"
        label="Discard"
        accessibilityLabel={`Discard ${name}`}
        onPress={confirmDiscard}
      />
      <Button label="Resume" accessibilityLabel={`Resume ${name}`} onPress={onResume} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: tones.warning.background,
  },
  text: { flexGrow: 1, flexBasis: 96 },
});
