import { zodResolver } from '@hookform/resolvers/zod';
import {
  createThrowFormSchema,
  createThrowPlacement,
  formatNumberInput,
  normalizeBearingDeg,
  type Placement,
  type TrueHeading,
} from '@swardline/core';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useCurrentFix } from '../../components/map/useCurrentFix';
import { useSettings } from '../../store';
import { useHeadingListener } from './useHeadingListener';

/** Avoids an error for the "1" of "100 ft" while it is being typed. */
const ERROR_DELAY_MS = 1000;

export type CompassFault = Extract<TrueHeading, { ok: false }>['reason'];
export type ThrowTool = ReturnType<typeof useThrowTool>;

export function useThrowTool(isActive: boolean, onPlace: (placement: Placement) => void) {
  const { unitSystem } = useSettings();
  const { fix, isFresh } = useCurrentFix();
  const [isLocked, setIsLocked] = useState(false);
  const [compassFault, setCompassFault] = useState<CompassFault | null>(null);
  const schema = useMemo(() => createThrowFormSchema(unitSystem), [unitSystem]);
  const { control, setValue, handleSubmit, reset } = useForm({
    defaultValues: { bearingDeg: '', distanceM: '' },
    resolver: zodResolver(schema),
    mode: 'onChange',
    delayError: ERROR_DELAY_MS,
  });
  const values = useWatch({ control });
  const bearingDeg = schema.shape.bearingDeg.safeParse(values.bearingDeg).data ?? null;
  const distanceM = schema.shape.distanceM.safeParse(values.distanceM).data ?? null;
  const origin = isFresh ? fix : null;

  function setBearing(nextBearingDeg: number | null) {
    const text = formatNumberInput(
      nextBearingDeg === null ? null : normalizeBearingDeg(nextBearingDeg),
    );
    if (text !== values.bearingDeg) setValue('bearingDeg', text, { shouldValidate: text !== '' });
  }

  function followHeading(heading: TrueHeading) {
    setCompassFault(heading.ok ? null : heading.reason);
    setBearing(heading.ok ? Math.round(heading.headingDeg) : null);
  }

  function nudgeBearing(deltaDeg: number) {
    setIsLocked(true);
    setBearing((bearingDeg ?? 0) + deltaDeg);
  }

  function resetThrow() {
    Keyboard.dismiss();
    setIsLocked(false);
    reset();
  }

  const submitThrow = handleSubmit((input) => {
    if (!origin) return;
    resetThrow();
    onPlace(createThrowPlacement(origin, input.bearingDeg, input.distanceM));
  });

  useHeadingListener(followHeading, fix, isActive && !isLocked);

  return {
    control,
    origin,
    bearingDeg,
    landing:
      origin && bearingDeg !== null && distanceM !== null
        ? createThrowPlacement(origin, bearingDeg, distanceM)
        : null,
    canSubmit: isActive && origin !== null,
    isLocked,
    compassFault,
    setIsLocked,
    nudgeBearing,
    resetThrow,
    submitThrow,
  };
}
