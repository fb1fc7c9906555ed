import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { MapPanel } from '../../../components/map/MapPanel';
import { ShapeFigures } from './ShapeFigures';
import type { ShapeEditing } from './useShapeEditing';

/** Shows the shape's figures above `children`, which a selected vertex's controls replace. */
export function ShapePanel({ shape, children }: { shape: ShapeEditing; children: ReactNode }) {
  return (
    <View style={styles.panel}>
      <MapPanel>
        <ShapeFigures shape={shape} />
        {shape.selectedIndex === null ? (
          children
        ) : (
          <>
            <AppText role="status" aria-live="polite" variant="label">
              Tap where vertex {shape.selectedIndex + 1} should be.
            </AppText>
            <ButtonRow>
              <Button
                variant="danger"
                icon="trash-outline"
                label="Delete vertex"
                onPress={shape.deleteSelectedVertex}
              />
              <Button variant="secondary" label="Leave it here" onPress={shape.clearSelection} />
            </ButtonRow>
          </>
        )}
      </MapPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text the controls would otherwise cover the map on which vertices are edited.
  panel: { maxHeight: '62%' },
});
