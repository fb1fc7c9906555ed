import { formatVolumeWithConversion, type MeterUnit } from '@swardline/core';
import { StyleSheet, View } from 'react-native';
import { DetailRow } from '../../components/DetailRow';
import { useSettings } from '../../store';
import { radii, spacing } from '../../theme';

interface VolumeLegendProps {
  /** Rows whose `volume` is null are skipped. */
  rows: { label: string; color: string; volume: number | null }[];
  unit: MeterUnit;
}

export function VolumeLegend({ rows, unit }: VolumeLegendProps) {
  const { unitSystem } = useSettings();
  return (
    <View style={styles.legend}>
      {rows.map(
        ({ label, color, volume }) =>
          volume !== null && (
            <View key={label} style={styles.row}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <View style={styles.text}>
                <DetailRow
                  label={label}
                  value={formatVolumeWithConversion(volume, unit, unitSystem)}
                />
              </View>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: radii.full },
  text: { flex: 1 },
});
