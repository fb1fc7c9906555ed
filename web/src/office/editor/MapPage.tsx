import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { IoAddOutline, IoNavigateOutline, IoShapesOutline } from 'react-icons/io5';
import { useMatch } from 'react-router';
import { Button, IconButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { InventoryLayout } from '../../inventory/InventoryLayout';
import { InventoryTables } from '../../inventory/InventoryTables';
import { FeaturePicker, type Selection } from '../../map/FeaturePicker';
import { MapProvider } from '../../map/MapProvider';
import { ProjectMap } from '../../map/ProjectMap';
import { ProjectPage } from '../projects/ProjectPage';
import { useRecords } from '../records/RecordsLayout';
import { GoToDialog } from './GoToDialog';
import { RecordPanel } from './RecordPanel';
import { speciesQuery } from './SpeciesField';
import { NEW_RECORD_ID, useMapNavigation } from './useMapNavigation';

export function MapPage() {
  const records = useRecords();
  const { data: speciesList } = useQuery(speciesQuery);
  const { showRecord, addRecord } = useMapNavigation();
  const [isGoToOpen, setIsGoToOpen] = useState(false);
  const [hasLocatedSite, setHasLocatedSite] = useState(false);

  const match = useMatch('/projects/:projectId/map/:collection/:id/:mode?');
  const { collection, id, mode } = match?.params ?? {};
  const isEditing = id === NEW_RECORD_ID || mode === 'edit';
  const inventory = { assets: records.asset.items, areas: records.area.items };
  const isEmpty = records.isComplete && inventory.assets.length + inventory.areas.length === 0;
  const isSiteUnknown = isEmpty && !hasLocatedSite;

  async function startRecord(kind: Selection['kind']) {
    await addRecord(kind);
    // The map still shows the whole world, where a click would be thousands of kilometers off.
    if (isSiteUnknown) setIsGoToOpen(true);
  }

  const actions = (
    <>
      <Button
        variant="secondary"
        label="Draw area"
        icon={IoShapesOutline}
        disabled={isEditing}
        onClick={() => startRecord('area')}
      />
      <Button
        label="Add asset"
        icon={IoAddOutline}
        disabled={isEditing}
        onClick={() => startRecord('asset')}
      />
    </>
  );
  const emptyBanner = isSiteUnknown && (
    <Notice tone="info" message="Nothing is mapped yet.">
      <Button variant="secondary" label="Find the site" onClick={() => setIsGoToOpen(true)} />
    </Notice>
  );
  const goToButton = (
    <IconButton
      label="Go to a position"
      icon={IoNavigateOutline}
      onClick={() => setIsGoToOpen(true)}
    />
  );

  return (
    <ProjectPage title="Map" actions={actions} isFullSize>
      <MapProvider>
        <InventoryLayout
          tables={
            <InventoryTables
              {...inventory}
              speciesList={speciesList}
              isComplete={records.isComplete}
              onSelect={showRecord}
            />
          }
          panel={
            id && (
              <RecordPanel
                key={id}
                kind={collection === 'areas' ? 'area' : 'asset'}
                id={id}
                isEditing={isEditing}
              />
            )
          }
          map={
            <ProjectMap
              {...inventory}
              hiddenId={isEditing ? id : undefined}
              extraControls={goToButton}
              banner={emptyBanner}
            />
          }
        />
        {!isEditing && <FeaturePicker onSelect={showRecord} />}
        {isGoToOpen && (
          <GoToDialog onMove={() => setHasLocatedSite(true)} onClose={() => setIsGoToOpen(false)} />
        )}
      </MapProvider>
    </ProjectPage>
  );
}
