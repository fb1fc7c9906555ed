import {
  addAveragingFix,
  AVERAGING_FIX_COUNT,
  formatCount,
  getAveragedPlacement,
  isFixFresh,
  startAveraging,
  type Averaging,
  type Fix,
  type Placement,
} from '@swardline/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePorts } from '../../device/PortsContext';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { useFixListener } from '../location/useLiveFix';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { PlacementDescription } from './PlacementDescription';

function AveragingStatus({ averaging: { status, fixes } }: { averaging: Averaging }) {
  switch (status) {
    case 'collecting':
      return (
        <>
          <Notice tone="info" message="Stand still at the asset while the GPS is averaged." />
          <ProgressBar label="GPS fixes collected" fraction={fixes.length / AVERAGING_FIX_COUNT} />
        </>
      );
    case 'complete':
      return (
        <Notice
          tone="success"
          message={`Averaged ${formatCount(fixes.length, 'GPS fix', 'GPS fixes')}.`}
        />
      );
    case 'moved':
      return <Notice tone="warning" message="You moved away, so the pin stays where it was." />;
  }
}

interface PlacementSummaryProps {
  placement: Placement;
  /** Called with the averaged placement when Improve completes. */
  onChange: (placement: Placement) => void;
  onAdjust: () => void;
}

export function PlacementSummary({ placement, onChange, onAdjust }: PlacementSummaryProps) {
  const { clock, haptics } = usePorts();
  const [averaging, setAveraging] = useState<Averaging | null>(null);
  const isCollecting = averaging?.status === 'collecting';

  function completeAveraging(result: Averaging) {
    if (result.fixes.length === 0) return setAveraging(null);
    setAveraging({ ...result, status: 'complete' });
    onChange(getAveragedPlacement(result));
    haptics.playSuccess();
  }

  function collectFix(fix: Fix) {
    if (!averaging || !isFixFresh(fix, clock.getTimeMs())) return;
    const nextAveraging = addAveragingFix(averaging, fix);
    if (nextAveraging.status === 'complete') completeAveraging(nextAveraging);
    else setAveraging(nextAveraging);
  }

  function adjustPlacement() {
    setAveraging(null);
    onAdjust();
  }

  useFixListener(collectFix, isCollecting);

  const actions = isCollecting ? (
    <Button variant="text" label="Finish now" onPress={() => completeAveraging(averaging)} />
  ) : (
    <>
      {placement.placeMethod === 'drop' && (
        <Button
          variant="text"
          label="Improve"
          onPress={() => setAveraging(startAveraging(placement))}
        />
      )}
      <Button variant="text" label="Adjust" onPress={adjustPlacement} />
    </>
  );
  return (
    <Card style={styles.card}>
      <PlacementDescription placement={placement} actions={actions} />
      {averaging && <AveragingStatus averaging={averaging} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.sm },
});
