import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Camera, type MarkerPressEvent } from 'react-native-maps';
import { areCamerasEqual } from '../../components/map/camera';
import { createScreenProjection, type Point } from '../../components/map/projection';
import { MAX_ZOOM, MIN_ZOOM, type MapCamera, type MapViewProps } from '../mapPort';
import { convertToCoordinate, GoogleMapFeatures } from './GoogleMapFeatures';

function convertToNativeCamera({ center, zoom }: MapCamera): Camera {
  return { center: convertToCoordinate(center), zoom, heading: 0, pitch: 0 };
}

function convertToPosition({ latitude, longitude }: Camera['center']) {
  return { lat: latitude, lng: longitude };
}

export function GoogleMap({ viewport, features, onCameraChange, onPress }: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const nativeCameraRef = useRef<MapCamera>(viewport);
  const touchPointRef = useRef<Point | null>(null);
  const [initialCamera] = useState(() => convertToNativeCamera(viewport));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // Sending back a camera that the map reported would interrupt the user's next gesture.
    if (!isReady || areCamerasEqual(nativeCameraRef.current, viewport)) return;
    nativeCameraRef.current = viewport;
    mapRef.current?.setCamera(convertToNativeCamera(viewport));
  }, [isReady, viewport]);

  async function reportCamera() {
    touchPointRef.current = null;
    // getCamera rejects when the native view has been detached, and then has nothing to report.
    const nativeCamera = await mapRef.current?.getCamera().catch(() => null);
    if (nativeCamera?.zoom === undefined) return;
    const camera = { center: convertToPosition(nativeCamera.center), zoom: nativeCamera.zoom };
    if (areCamerasEqual(nativeCameraRef.current, camera)) return;
    nativeCameraRef.current = camera;
    onCameraChange(camera);
  }

  function recordTouchPoint({ nativeEvent }: GestureResponderEvent) {
    touchPointRef.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
  }

  // Android markers always capture taps and report their own position, which would put a new pin
  // on top of its neighbour. Only a screen reader activates a marker without a touch.
  function handleMarkerPress({ nativeEvent }: MarkerPressEvent) {
    const touchPoint = touchPointRef.current;
    touchPointRef.current = null;
    onPress(
      touchPoint
        ? createScreenProjection(viewport).unproject(touchPoint)
        : convertToPosition(nativeEvent.coordinate),
    );
  }

  return (
    <View style={styles.map} onTouchStart={recordTouchPoint}>
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        mapType="satellite"
        initialCamera={initialCamera}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        rotateEnabled={false}
        pitchEnabled={false}
        moveOnMarkerPress={false}
        toolbarEnabled={false}
        poiClickEnabled={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={reportCamera}
        onPress={({ nativeEvent }) => onPress(convertToPosition(nativeEvent.coordinate))}
        onMarkerPress={handleMarkerPress}
        style={styles.map}
      >
        <GoogleMapFeatures viewport={viewport} features={features} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
