import { useState } from 'react';
import { AreaPanel } from '../inventory/AreaPanel';
import { AssetPanel } from '../inventory/AssetPanel';
import { InventoryLayout } from '../inventory/InventoryLayout';
import { InventoryTables } from '../inventory/InventoryTables';
import { FeaturePicker, type Selection } from '../map/FeaturePicker';
import { MapProvider } from '../map/MapProvider';
import { ProjectMap } from '../map/ProjectMap';
import type { SharedProject } from './useSharedProject';

export function SharedInventory({ assets, areas, isComplete }: SharedProject) {
  const [selection, setSelection] = useState<Selection | null>(null);

  function renderPanel({ id }: Selection) {
    const asset = assets.find((candidate) => candidate.id === id);
    if (asset) return <AssetPanel asset={asset} onBack={() => setSelection(null)} />;
    const area = areas.find((candidate) => candidate.id === id);
    return area && <AreaPanel area={area} onBack={() => setSelection(null)} />;
  }

  return (
    <MapProvider>
      <InventoryLayout
        tables={
          <InventoryTables
            assets={assets}
            areas={areas}
            isComplete={isComplete}
            onSelect={setSelection}
          />
        }
        panel={selection && renderPanel(selection)}
        map={<ProjectMap assets={assets} areas={areas} />}
      />
      <FeaturePicker onSelect={setSelection} />
    </MapProvider>
  );
}
