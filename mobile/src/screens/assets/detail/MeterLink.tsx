import { useNavigation } from '@react-navigation/native';
import type { Asset } from '@swardline/core';
import { Button } from '../../../components/Button';
import { useChildRecords } from '../../../store';

/** Opens the meter that a meter asset marks on the map, or offers to add it. */
export function MeterLink({ asset: { id: assetId, projectId } }: { asset: Asset }) {
  const navigation = useNavigation();
  const [meter] = useChildRecords('meter', assetId);

  function openMeter() {
    if (meter) navigation.navigate('MeterDetail', { projectId, meterId: meter.id });
    else navigation.navigate('MeterForm', { projectId, assetId });
  }

  return (
    <Button
      variant="secondary"
      icon="speedometer-outline"
      label={meter ? 'Readings and budget' : 'Set up readings'}
      onPress={openMeter}
    />
  );
}
