import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import {
  createDropPlacement,
  createTapPlacement,
  isFixFresh,
  type Fix,
  type PlaceMethod,
  type Placement,
} from '@swardline/core';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useFixGetter, useFixListener } from '../../components/location/useLiveFix';
import { useLocationAccess } from '../../components/location/useLocationAccess';
import type { MapPress } from '../../components/map/ProjectMapView';
import { usePorts } from '../../device/PortsContext';
import { createThrowOverlay } from './placementOverlays';
import { useThrowTool } from './useThrowTool';

export type PlacementTools = ReturnType<typeof usePlacementTools>;

/** By default Tap and Throw stay active for the next pin. Drop is active only until it has a fix. */
export function usePlacementTools(
  onPlace: (placement: Placement) => void,
  { closesAfterPlacing = false } = {},
) {
  const navigation = useNavigation();
  const isScreenFocused = useIsFocused();
  const { appState, clock, haptics } = usePorts();
  const getFix = useFixGetter();
  const isGpsAvailable = useLocationAccess() === 'granted';
  const [activeTool, setActiveTool] = useState<PlaceMethod | null>(null);
  const [isForeground, setIsForeground] = useState(true);
  const throwTool = useThrowTool(activeTool === 'throw' && isScreenFocused, placePin);

  // A waiting Drop is cancelled, because it would otherwise fire later at some other position.
  const isDropInterrupted =
    activeTool === 'drop' && !(isForeground && isScreenFocused && isGpsAvailable);
  if (isDropInterrupted || (activeTool === 'throw' && !isGpsAvailable)) setActiveTool(null);

  function placePin(placement: Placement) {
    // The second tap of a double tap arrives while the next screen is sliding in.
    if (!navigation.isFocused()) return;
    if (closesAfterPlacing) setActiveTool(null);
    haptics.playTick();
    onPlace(placement);
  }

  function dropWhenFresh(fix: Fix | null) {
    if (!fix || !isFixFresh(fix, clock.getTimeMs())) return setActiveTool('drop');
    setActiveTool(null);
    placePin(createDropPlacement(fix));
  }

  function closeTool() {
    throwTool.resetThrow();
    setActiveTool(null);
  }

  function selectTool(tool: PlaceMethod) {
    closeTool();
    if (tool === 'drop') dropWhenFresh(getFix());
    else if (tool !== activeTool) setActiveTool(tool);
  }

  useEffect(() => appState.watchForeground(setIsForeground), [appState]);
  useFixListener(dropWhenFresh, activeTool === 'drop');
  // Back closes the open tool before it leaves the screen.
  usePreventRemove(activeTool !== null && isScreenFocused, closeTool);

  const throwPositions = [throwTool.origin, throwTool.landing].filter(
    (position) => position !== null,
  );
  return {
    activeTool,
    isGpsAvailable,
    throwTool,
    /** Overrides ProjectMapView's props while Throw is active. */
    throwMapProps: activeTool === 'throw' && {
      overlay: createThrowOverlay(throwTool),
      // A new distance is framed afresh, even after the user has moved the map.
      focus: { key: `throw ${throwTool.landing?.throwDistanceM}`, positions: throwPositions },
      onPress: () => Keyboard.dismiss(),
    },
    selectTool,
    closeTool,
    placeAtPress: ({ position }: MapPress) => placePin(createTapPlacement(position)),
  };
}
