import { createLocalProjection } from '@swardline/core';
import { AppText } from '@swardline/mobile/src/components/AppText';
import { Button } from '@swardline/mobile/src/components/Button';
import { ButtonRow } from '@swardline/mobile/src/components/ButtonRow';
import { Card } from '@swardline/mobile/src/components/Card';
import type { SimulatorCardProps } from './SimulatorCardProps';

/** Waypoints in metres east (x) and north (y) of the start. */
const LAWN_WAYPOINTS = [
  { x: 30, y: 0 },
  { x: 30, y: 20 },
  { x: 0, y: 20 },
  { x: 0, y: 0 },
];
const OVERSHOOT_WAYPOINTS = [...LAWN_WAYPOINTS.slice(0, -1), { x: 1, y: 2 }, { x: 10, y: -2 }];

export function WalkCard({ simulator, state }: SimulatorCardProps) {
  function startWalk(waypoints: typeof LAWN_WAYPOINTS) {
    const route = waypoints.map(createLocalProjection(state.position).unproject);
    simulator.setState({ route });
  }

  return (
    <Card title="Walk">
      {state.route.length === 0 ? (
        <>
          <AppText variant="detail">Walks round a 30 × 20 m lawn, starting here.</AppText>
          <ButtonRow>
            <Button label="Walk the lawn" onPress={() => startWalk(LAWN_WAYPOINTS)} />
            <Button
              variant="secondary"
              label="Overshoot it"
              onPress={() => startWalk(OVERSHOOT_WAYPOINTS)}
            />
          </ButtonRow>
        </>
      ) : (
        <>
          <AppText variant="detail">Walking. Skipping also advances the phone’s clock.</AppText>
          <ButtonRow>
            <Button label="Skip to the end" onPress={() => simulator.walkRoute(state.route)} />
            <Button
              variant="secondary"
              label="Stop"
              onPress={() => simulator.setState({ route: [] })}
            />
          </ButtonRow>
        </>
      )}
    </Card>
  );
}
