import { formatPosition, getDestination, latLngSchema, type LatLng } from '@swardline/core';
import { AppText } from '@swardline/mobile/src/components/AppText';
import { Button } from '@swardline/mobile/src/components/Button';
import { ButtonRow } from '@swardline/mobile/src/components/ButtonRow';
import { Card } from '@swardline/mobile/src/components/Card';
import { ChoiceField } from '@swardline/mobile/src/components/ChoiceField';
import { IconButton } from '@swardline/mobile/src/components/IconButton';
import { TextField } from '@swardline/mobile/src/components/TextField';
import { spacing } from '@swardline/mobile/src/theme';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DEMO_SITE_POSITION } from '../simulator/state';
import type { SimulatorCardProps } from './SimulatorCardProps';
import { SliderField } from './SliderField';

const STEP_DISTANCE_M = 5;
const VANCOUVER_POSITION: LatLng = { lat: 49.2488, lng: -123.1168 };

const STEP_DIRECTIONS = [
  { label: 'Step west', icon: 'arrow-back-outline', bearingDeg: 270 },
  { label: 'Step north', icon: 'arrow-up-outline', bearingDeg: 0 },
  { label: 'Step south', icon: 'arrow-down-outline', bearingDeg: 180 },
  { label: 'Step east', icon: 'arrow-forward-outline', bearingDeg: 90 },
] as const;

const GPS_OPTIONS = [
  { value: 'live', label: 'Live' },
  { value: 'stale', label: 'A minute old' },
  { value: 'paused', label: 'None' },
] as const;

function parsePosition(text: string): LatLng | undefined {
  const [lat, lng] = text
    .trim()
    .split(/\s*,\s*|\s+/)
    .map(Number);
  return latLngSchema.safeParse({ lat, lng }).data;
}

export function PositionCard({ simulator, state }: SimulatorCardProps) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? formatPosition(state.position);

  function setPosition(position: LatLng) {
    setTypedText(null);
    simulator.setState({ position, route: [] });
  }

  function submitText() {
    const position = typedText && parsePosition(typedText);
    if (position) setPosition(position);
  }

  return (
    <Card title="Position">
      <TextField
        label="Latitude, longitude"
        value={text}
        error={parsePosition(text) ? undefined : 'Enter a position like 33.6846, -117.8265'}
        onChangeText={setTypedText}
        onBlur={submitText}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label="Demo site"
          onPress={() => setPosition(DEMO_SITE_POSITION)}
        />
        <Button
          variant="secondary"
          label="Vancouver"
          onPress={() => setPosition(VANCOUVER_POSITION)}
        />
      </ButtonRow>
      <View style={styles.stepRow}>
        <AppText variant="label" style={styles.stepLabel}>
          Step {STEP_DISTANCE_M} m
        </AppText>
        {STEP_DIRECTIONS.map(({ bearingDeg, ...buttonProps }) => (
          <IconButton
            key={bearingDeg}
            {...buttonProps}
            variant="tinted"
            onPress={() => setPosition(getDestination(state.position, bearingDeg, STEP_DISTANCE_M))}
          />
        ))}
      </View>
      <SliderField
        label="Accuracy"
        unit=" m"
        min={1}
        max={50}
        value={state.accuracyM ?? 1}
        onChange={(accuracyM) => simulator.setState({ accuracyM })}
      />
      <ChoiceField
        label="GPS fixes"
        options={GPS_OPTIONS}
        value={state.gps}
        onChange={(gps) => simulator.setState({ gps })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stepRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stepLabel: { flex: 1 },
});
