import { formatPosition, type AssetType, type LatLng } from '@swardline/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '../../components/Field';
import { convertToPosition } from '../../map/coordinates';
import { SelectedPin } from '../../map/SelectedPin';
import { useMapClick } from '../../map/useMapClick';
import { positionFormSchema } from './positionFormSchema';

function parsePosition(position: string): LatLng | undefined {
  return positionFormSchema.safeParse({ position }).data?.position;
}

/** The form's `position` text, kept in step with a draggable pin on the map. */
export function PositionField({ type }: { type: AssetType }) {
  const { field, fieldState } = useController<{ position: string }>({ name: 'position' });
  // Typed text moves the pin only on blur, because half-typed coordinates are far away.
  const [pinPosition, setPinPosition] = useState(() => parsePosition(field.value));

  function movePin(position: LatLng) {
    setPinPosition(position);
    field.onChange(formatPosition(position));
  }

  useMapClick((coordinate) => movePin(convertToPosition(coordinate)));

  return (
    <>
      <TextField
        {...field}
        label="Position"
        placeholder="Click the map to place the pin"
        hint="Click the map, drag the pin, or type a latitude and longitude."
        error={fieldState.error?.message}
        onBlur={() => setPinPosition(parsePosition(field.value))}
      />
      {pinPosition && <SelectedPin type={type} position={pinPosition} onDragEnd={movePin} />}
    </>
  );
}
