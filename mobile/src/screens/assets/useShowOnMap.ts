import { useNavigation } from '@react-navigation/native';
import type { Asset } from '@swardline/core';

export function useShowOnMap() {
  const navigation = useNavigation();
  return function showOnMap({ projectId, lat, lng }: Asset) {
    navigation.navigate('ProjectMap', { projectId, focusPositions: [{ lat, lng }] }, { pop: true });
  };
}
