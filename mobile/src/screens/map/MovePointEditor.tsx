import { useNavigation } from '@react-navigation/native';
import type { Placement } from '@swardline/core';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LocationPrompt } from '../../components/location/LocationPrompt';
import { MapPanel } from '../../components/map/MapPanel';
import { PlacementDescription } from '../../components/map/PlacementDescription';
import { ProjectMapView } from '../../components/map/ProjectMapView';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { createMoveOverlay } from './placementOverlays';
import { ToolBar } from './ToolBar';
import { usePlacementTools } from './usePlacementTools';

interface MovePointEditorProps {
  currentPlacement: Placement;
  /** The saved asset, whose pin the editor replaces. */
  assetId?: string;
  assetName?: string;
  onConfirm: (placement: Placement) => Promise<void> | void;
}

export function MovePointEditor({
  currentPlacement,
  assetId,
  assetName,
  onConfirm,
}: MovePointEditorProps) {
  const navigation = useNavigation();
  const [newPlacement, setNewPlacement] = useState<Placement | null>(null);
  const [focusPosition, setFocusPosition] = useState(currentPlacement);
  const { runAction, isBusy, errorMessage } = useAsyncAction();
  const tools = usePlacementTools(previewPlacement, { closesAfterPlacing: true });
  const disableGuard = useDiscardGuard(newPlacement !== null && tools.activeTool === null);

  function previewPlacement(placement: Placement) {
    setNewPlacement(placement);
    if (placement.placeMethod !== 'tap') setFocusPosition(placement);
  }

  async function confirmPlacement(placement: Placement) {
    await onConfirm(placement);
    disableGuard();
    navigation.goBack();
  }

  const summaryPanel = (
    <MapPanel>
      <PlacementDescription placement={newPlacement ?? currentPlacement} />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {newPlacement ? (
        <Button
          label="Use this position"
          icon="checkmark-outline"
          isBusy={isBusy}
          onPress={() => runAction(() => confirmPlacement(newPlacement))}
        />
      ) : (
        <AppText variant="detail">Tap the new position, or use Drop or Throw.</AppText>
      )}
    </MapPanel>
  );
  return (
    <Screen title="Move point" subtitle={assetName}>
      <ProjectMapView
        banner={<LocationPrompt />}
        hiddenRecordId={assetId}
        overlay={createMoveOverlay(currentPlacement, newPlacement)}
        focus={{ key: focusPosition, positions: [focusPosition] }}
        onPress={tools.placeAtPress}
        {...tools.throwMapProps}
      />
      <ToolBar tools={tools} idlePanel={summaryPanel} />
    </Screen>
  );
}
