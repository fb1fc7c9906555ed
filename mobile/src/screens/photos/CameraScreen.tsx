import { Screen } from '../../components/Screen';

export function CameraScreen() {
  return <Screen title="Camera">{null}</Screen>;
}
