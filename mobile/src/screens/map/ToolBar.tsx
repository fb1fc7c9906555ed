import { PLACE_METHODS, type PlaceMethod } from '@swardline/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { MapPanel } from '../../components/map/MapPanel';
import { PLACE_METHOD_ICONS } from '../../components/map/PlacementDescription';
import { colors, spacing } from '../../theme';
import { ThrowPanel, WAITING_FOR_FIX_MESSAGE } from './ThrowPanel';
import { ToolButton } from './ToolButton';
import type { PlacementTools } from './usePlacementTools';

const TOOL_LABELS: Record<PlaceMethod, string> = {
  tap: 'Tap-and-map',
  drop: 'Drop',
  throw: 'Throw',
};

interface ToolBarProps {
  tools: PlacementTools;
  /** Shown above the buttons while no tool is active. */
  idlePanel: ReactNode;
  /** The tool that is the screen's main action. */
  primaryTool?: PlaceMethod;
  extraButton?: ReactNode;
}

/** The buttons are below the panel, so they stay under the thumb when the panel changes height. */
export function ToolBar({ tools, idlePanel, primaryTool, extraButton }: ToolBarProps) {
  const { activeTool, isGpsAvailable, throwTool, selectTool, closeTool } = tools;
  return (
    <>
      {activeTool === null && idlePanel}
      {activeTool === 'tap' && <MapPanel title="Tap the map to place a pin" onClose={closeTool} />}
      {activeTool === 'drop' && <MapPanel title={WAITING_FOR_FIX_MESSAGE} onClose={closeTool} />}
      {activeTool === 'throw' && <ThrowPanel tool={throwTool} />}
      <DoubleTapGuard style={styles.buttons}>
        {PLACE_METHODS.map((tool) => (
          <ToolButton
            key={tool}
            label={TOOL_LABELS[tool]}
            icon={
              tool === 'throw' && activeTool === tool ? 'close-outline' : PLACE_METHOD_ICONS[tool]
            }
            isPrimary={tool === primaryTool}
            isActive={tool === activeTool}
            disabled={tool !== 'tap' && !isGpsAvailable}
            onPress={() => selectTool(tool)}
          />
        ))}
        {extraButton}
      </DoubleTapGuard>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingTop: 2,
    backgroundColor: colors.card,
  },
});
