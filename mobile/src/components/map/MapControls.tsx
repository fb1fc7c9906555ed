import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { GpsChip } from './GpsChip';

/** The keyboard can leave the map shorter than this. */
const MIN_TWO_ROW_HEIGHT_DP = 128;

interface MapControlsProps {
  mapHeight: number;
  banner: ReactNode;
  isImageryShown: boolean;
  onZoom: (zoomDelta: number) => void;
  /** A control whose handler is null has nothing to act on. */
  onFindUser: (() => void) | null;
  onFitProject: (() => void) | null;
  onToggleImagery: (() => void) | null;
}

/** The bottom-left corner stays clear for the scale bar, or Google's logo. */
export function MapControls({
  mapHeight,
  banner,
  isImageryShown,
  onZoom,
  onFindUser,
  onFitProject,
  onToggleImagery,
}: MapControlsProps) {
  return (
    <View style={styles.layer}>
      <View style={styles.topRow}>
        <View style={styles.chip}>
          <GpsChip />
        </View>
        {onToggleImagery && (
          <IconButton
            variant="floating"
            icon={isImageryShown ? 'grid-outline' : 'earth-outline'}
            label={isImageryShown ? 'Hide satellite imagery' : 'Show satellite imagery'}
            onPress={onToggleImagery}
          />
        )}
        {onFitProject && (
          <IconButton
            variant="floating"
            icon="scan-outline"
            label="Fit project"
            onPress={onFitProject}
          />
        )}
      </View>
      <ScrollView
        bounces={false}
        style={styles.banners}
        contentContainerStyle={styles.bannerContent}
      >
        {banner}
      </ScrollView>
      <View style={[styles.bottomRow, mapHeight < MIN_TWO_ROW_HEIGHT_DP && styles.hidden]}>
        <View style={styles.zoomButtons}>
          <IconButton icon="remove-outline" label="Zoom out" onPress={() => onZoom(-1)} />
          <View style={styles.divider} />
          <IconButton icon="add-outline" label="Zoom in" onPress={() => onZoom(1)} />
        </View>
        {onFindUser && (
          <IconButton
            variant="floating"
            icon="navigate-outline"
            label="Find me"
            onPress={onFindUser}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: spacing.sm, gap: spacing.sm, pointerEvents: 'box-none' },
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  chip: { marginRight: 'auto', borderRadius: radii.md, pointerEvents: 'none', ...shadows.floating },
  banners: { flexGrow: 0, marginBottom: 'auto', borderRadius: radii.md },
  bannerContent: { gap: spacing.sm },
  bottomRow: { flexDirection: 'row', alignSelf: 'flex-end', gap: spacing.sm },
  hidden: { display: 'none' },
  zoomButtons: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  divider: { width: 1, height: spacing.xl, backgroundColor: colors.outline },
});
