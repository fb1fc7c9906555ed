import type { CameraPort, CameraViewProps } from '@swardline/mobile/src/device/ports';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type CSSProperties } from 'react';
import { getState, requestPermission } from '../simulator/store';
import { drawTreeScene, SCENE_HEIGHT_PX, SCENE_WIDTH_PX } from './drawTreeScene';

const CANVAS_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

function CameraView({ ref, onReady }: CameraViewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportReady = useEffectEvent(onReady);

  useEffect(() => {
    if (canvasRef.current) drawTreeScene(canvasRef.current);
    reportReady();
  }, []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const canvas = canvasRef.current;
      if (!canvas) throw new Error('takePhoto requires a mounted CameraView');
      if (getState().isCameraFileEmpty) return { uri: URL.createObjectURL(new Blob()) };
      const response = await fetch(canvas.toDataURL('image/jpeg'));
      drawTreeScene(canvas);
      return { uri: URL.createObjectURL(await response.blob()) };
    },
  }));

  return (
    <canvas ref={canvasRef} width={SCENE_WIDTH_PX} height={SCENE_HEIGHT_PX} style={CANVAS_STYLE} />
  );
}

export const camera: CameraPort = {
  getPermission: async () => getState().cameraPermission,
  requestPermission: () => requestPermission('cameraPermission'),
  CameraView,
};
