import { getLengthSymbol } from '@swardline/core';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { useFontScale } from '../../components/fontScale';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { MapPanel } from '../../components/map/MapPanel';
import { Notice } from '../../components/Notice';
import { useSettings } from '../../store';
import { spacing, typography } from '../../theme';
import { BearingDial } from './BearingDial';
import type { CompassFault, ThrowTool } from './useThrowTool';

export const WAITING_FOR_FIX_MESSAGE = 'Waiting for a fresh GPS fix…';

const COMPASS_FAULT_MESSAGES: Record<CompassFault, string> = {
  missing: 'No compass found. Type the bearing from true north.',
  unsteady: 'The compass is unsteady. Hold still, or type the bearing.',
  interference: 'Metal or a magnet is upsetting the compass. Type the bearing.',
};

export function ThrowPanel({ tool }: { tool: ThrowTool }) {
  const { unitSystem } = useSettings();
  const isButtonInline = useFontScale() <= 1;
  const { control, origin, bearingDeg, isLocked, compassFault, setIsLocked, nudgeBearing } = tool;
  return (
    <MapPanel>
      {!origin && <Notice tone="info" message={WAITING_FOR_FIX_MESSAGE} />}
      {origin && compassFault && (
        <Notice tone="warning" message={COMPASS_FAULT_MESSAGES[compassFault]} />
      )}
      <View style={styles.row}>
        <View style={styles.dialColumn}>
          <BearingDial bearingDeg={bearingDeg} />
          <Chip
            label="Lock"
            icon={isLocked ? 'lock-closed-outline' : 'lock-open-outline'}
            isSelected={isLocked}
            onPress={() => setIsLocked(!isLocked)}
          />
        </View>
        <View style={styles.fieldColumn}>
          <FormTextField
            control={control}
            name="bearingDeg"
            label="Bearing"
            unit="° true"
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            onFocus={() => setIsLocked(true)}
            trailing={
              <>
                <IconButton
                  icon="remove-circle-outline"
                  label="1° left"
                  onPress={() => nudgeBearing(-1)}
                />
                <IconButton
                  icon="add-circle-outline"
                  label="1° right"
                  onPress={() => nudgeBearing(1)}
                />
              </>
            }
          />
          <View style={[styles.distance, isButtonInline && styles.distanceRow]}>
            <View style={isButtonInline && styles.distanceField}>
              <FormTextField
                control={control}
                name="distanceM"
                label="Level distance"
                unit={getLengthSymbol('m', unitSystem)}
                inputMode="decimal"
                returnKeyType="done"
                selectTextOnFocus
              />
            </View>
            <Button
              label="Place pin"
              disabled={!tool.canSubmit}
              onPress={tool.submitThrow}
              style={isButtonInline && styles.placeButton}
            />
          </View>
        </View>
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  dialColumn: { gap: spacing.md },
  fieldColumn: { flex: 1, gap: spacing.sm },
  distance: { gap: spacing.sm },
  distanceRow: { flexDirection: 'row', alignItems: 'flex-start' },
  distanceField: { flex: 1 },
  // Aligns the button with the input, below the field's label.
  placeButton: { marginTop: typography.label.lineHeight + spacing.xs, minHeight: 50 },
});
