import type { Placement } from '@swardline/core';
import { useEffect } from 'react';
import { AreaDraftBanner } from '../../components/areas/AreaDraftBanner';
import { AssetDraftBanner } from '../../components/assets/AssetDraftBanner';
import { LocationPrompt } from '../../components/location/LocationPrompt';
import { ProjectMapView } from '../../components/map/ProjectMapView';
import { PickedPhotoRecovery } from '../../components/photos/PickedPhotoRecovery';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useProject } from '../../store';
import { ProjectLinks } from './ProjectLinks';
import { ProjectStatusBanner } from './ProjectStatusBanner';
import { ToolBar } from './ToolBar';
import { ToolButton } from './ToolButton';
import { usePlacementTools } from './usePlacementTools';

export function ProjectMapScreen({ navigation, route }: ScreenProps<'ProjectMap'>) {
  const { projectId, focusPositions } = route.params;
  const project = useProject();
  const tools = usePlacementTools(openAssetForm);
  const { activeTool } = tools;

  // Throw replaces the focus, and closing it must not return the map to an old one.
  useEffect(() => {
    if (activeTool === 'throw') navigation.setParams({ focusPositions: undefined });
  }, [activeTool, navigation]);

  function openAssetForm(placement: Placement) {
    if (placement.placeMethod === 'drop') navigation.setParams({ focusPositions: [placement] });
    navigation.navigate('AssetForm', { projectId, placement });
  }

  const banner = (
    <>
      <PickedPhotoRecovery />
      {activeTool === null && (
        <>
          <LocationPrompt />
          <AssetDraftBanner />
          <AreaDraftBanner />
          <ProjectStatusBanner />
        </>
      )}
    </>
  );
  return (
    <Screen title={project.name} subtitle={project.customerName}>
      <ProjectMapView
        banner={banner}
        focus={focusPositions && { key: focusPositions, positions: focusPositions }}
        onPress={activeTool === 'tap' ? tools.placeAtPress : undefined}
        {...tools.throwMapProps}
      />
      <ToolBar
        tools={tools}
        idlePanel={<ProjectLinks />}
        primaryTool="drop"
        extraButton={
          <ToolButton
            label="Measure area"
            icon={{ glyph: 'vector-polygon' }}
            onPress={() => navigation.navigate('MeasureArea', { projectId })}
          />
        }
      />
    </Screen>
  );
}
