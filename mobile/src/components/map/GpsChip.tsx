import { formatAccuracy, isAccuracyPoor } from '@swardline/core';
import { useSettings } from '../../store';
import { useLocationAccess } from '../location/useLocationAccess';
import { StatusPill } from '../StatusPill';
import { useCurrentFix } from './useCurrentFix';

export function GpsChip() {
  const { unitSystem } = useSettings();
  const access = useLocationAccess();
  const { fix, isFresh } = useCurrentFix();

  if (access !== null && access !== 'granted') {
    return <StatusPill tone="neutral" icon={{ glyph: 'crosshairs-off' }} label="GPS off" />;
  }
  if (!fix || !isFresh) {
    return <StatusPill tone="warning" icon="hourglass-outline" label="GPS searching" />;
  }
  const isPoor = isAccuracyPoor(fix.accuracyM);
  return (
    <StatusPill
      tone={isPoor ? 'warning' : 'success'}
      icon={isPoor ? 'warning-outline' : { glyph: 'satellite-variant' }}
      label={`GPS ${formatAccuracy(fix.accuracyM, unitSystem)}`}
    />
  );
}
