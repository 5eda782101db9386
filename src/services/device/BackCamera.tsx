import {useEffect, useRef, useState} from 'react';
import {Camera} from 'react-native-vision-camera';
import type {CameraOutput, CameraRef} from 'react-native-vision-camera';
import type {ScannerProps} from './types';

interface BackCameraProps extends Omit<ScannerProps, 'onCode'> {
  output: CameraOutput;
}

const BackCamera = ({
  output,
  active,
  torch,
  onUnavailable,
  style,
}: BackCameraProps) => {
  const camera = useRef<CameraRef>(null);
  const [running, setRunning] = useState(false);

  // The torchMode prop sends a torch failure to onError, which would end a scan
  // that works without the light.
  useEffect(() => {
    const controller = camera.current?.controller;
    if (running && controller?.device.hasTorch) {
      controller.setTorchMode(torch ? 'on' : 'off').catch(() => undefined);
    }
  }, [running, torch]);

  return (
    <Camera
      ref={camera}
      device="back"
      outputs={[output]}
      isActive={active}
      orientationSource="interface"
      onStarted={() => setRunning(true)}
      onStopped={() => setRunning(false)}
      onError={() => onUnavailable()}
      style={style}
    />
  );
};

export default BackCamera;
