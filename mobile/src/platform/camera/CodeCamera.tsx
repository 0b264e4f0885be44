import { useEffect, useRef, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';

import { useInFront } from '../foreground';
import type { CodeCameraProps } from './camera.types';
import { useCodeOutput } from './useCodeOutput';

/** The decoder ships inside the app. */
export function loadDecoder(): void {}

export const openSettings: (() => Promise<void>) | undefined = () =>
  Linking.openSettings();

/** The list of cameras arrives a moment after mounting, and nothing says when it is complete. */
const deviceWaitMs = 2_000;

function Preview({
  device,
  reads,
  torch,
  onFrame,
  onState,
}: CodeCameraProps & { device: CameraDevice }) {
  const inFront = useInFront();
  const [running, setRunning] = useState(false);
  const output = useCodeOutput(reads, onFrame);
  const torchMode = torch ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={inFront}
      outputs={[output]}
      resizeMode="cover"
      // Android shows a surface view above sheets and ignores its clipping.
      implementationMode="compatible"
      // Setting a torch that is missing, or not yet running, is an error.
      torchMode={running && device.hasTorch ? torchMode : undefined}
      allowHapticsAndSystemSoundsPlayback
      allowBackgroundAudioPlayback
      onStarted={() => {
        setRunning(true);
        // iOS reports no frame without a code, so the last one seen would still count as in view.
        onFrame([]);
        onState(device.hasTorch ? 'running_with_torch' : 'running');
      }}
      onStopped={() => setRunning(false)}
      onError={() => {
        if (!running) onState('unavailable');
      }}
    />
  );
}

/** Fills its parent and runs while it is mounted. The permission is read again on returning from Settings. */
export function CodeCamera(props: CodeCameraProps) {
  const { onState } = props;
  const { hasPermission, canRequestPermission, requestPermission } =
    useCameraPermission();
  const device = useCameraDevice('back');
  // Android still calls a first refusal undetermined, which would ask for ever.
  const asked = useRef(false);

  useEffect(() => {
    if (hasPermission) return onState('starting');
    if (!canRequestPermission) return onState('denied');
    if (asked.current) return;
    asked.current = true;
    requestPermission().then(
      granted => granted || onState('denied'),
      () => onState('denied'),
    );
  }, [hasPermission, canRequestPermission, requestPermission, onState]);

  useEffect(() => {
    if (!hasPermission || device) return;
    const timer = setTimeout(() => onState('unavailable'), deviceWaitMs);
    return () => clearTimeout(timer);
  }, [hasPermission, device, onState]);

  return hasPermission && device ? (
    <Preview {...props} device={device} />
  ) : null;
}
