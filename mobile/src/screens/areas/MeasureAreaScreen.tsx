import { useState } from 'react';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store';
import { NewShapeEditor } from './NewShapeEditor';
import { SavedShapeEditor } from './SavedShapeEditor';

export function MeasureAreaScreen({ route }: ScreenProps<'MeasureArea'>) {
  const { areaId } = route.params;
  const [openedVersion] = useState(useRecord('area', areaId));
  if (!areaId) return <NewShapeEditor />;
  return openedVersion ? (
    <SavedShapeEditor area={openedVersion} />
  ) : (
    <DeletedRecordScreen kind="area" />
  );
}
