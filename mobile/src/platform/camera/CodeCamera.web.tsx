import { useEffect, useEffectEvent, useReducer, useRef, useState } from 'react';

import { useInFront } from '../foreground';
import type { CodeCameraProps } from './camera.types';
import { decode, startDecoder } from './decoder';

/** Called at start, so that a first scan works with no connection. */
export function loadDecoder(): void {
  startDecoder();
}

/** A page cannot open its browser's settings. */
export const openSettings: (() => Promise<void>) | undefined = undefined;

const restBetweenFramesMs = 60;

const backCamera: MediaStreamConstraints = {
  video: {
    facingMode: 'environment',
    width: { ideal: 1280 },
    height: { ideal: 720 },
  },
};

/** Rises when the user changes the permission in the browser's settings. */
function usePermissionChanges(): number {
  const [changes, changed] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const watching = new AbortController();
    navigator.permissions.query({ name: 'camera' }).then(
      status =>
        status.addEventListener('change', changed, { signal: watching.signal }),
      // An older Firefox does not know the name; returning to the tab tries again.
      () => {},
    );
    return () => watching.abort();
  }, []);
  return changes;
}

/** Fills its parent and runs while it is mounted and its tab is in front. */
export function CodeCamera({
  reads,
  torch,
  onFrame,
  onState,
}: CodeCameraProps) {
  const screen = useRef<HTMLVideoElement>(null);
  const [lamp, setLamp] = useState<MediaStreamTrack>();
  const inFront = useInFront();
  const permissionChanges = usePermissionChanges();
  const report = useEffectEvent(onFrame);

  useEffect(() => {
    const video = screen.current;
    if (!video || !inFront) return;
    let stopped = false;
    let track: MediaStreamTrack | undefined;

    const run = async (): Promise<void> => {
      const stream = await navigator.mediaDevices.getUserMedia(backCamera);
      [track] = stream.getVideoTracks();
      if (stopped || !track) return;
      video.srcObject = stream;
      await video.play();
      if (stopped) return;
      const hasTorch = 'torch' in track.getSettings();
      setLamp(hasTorch ? track : undefined);
      onState(hasTorch ? 'running_with_torch' : 'running');
      while (track.readyState === 'live') {
        const codes = await decode(video, reads);
        if (stopped) return;
        report(codes);
        await new Promise(resolve => setTimeout(resolve, restBetweenFramesMs));
      }
      throw new Error('The camera was taken away');
    };

    run()
      .catch((error: Error) => {
        if (stopped) return;
        onState(error.name === 'NotAllowedError' ? 'denied' : 'unavailable');
      })
      .finally(() => track?.stop());
    return () => {
      stopped = true;
      track?.stop();
    };
  }, [inFront, permissionChanges, reads, onState]);

  useEffect(() => {
    const light = { torch } as MediaTrackConstraintSet;
    // A track that has just stopped refuses.
    lamp?.applyConstraints({ advanced: [light] }).catch(() => {});
  }, [lamp, torch]);

  return <video ref={screen} muted playsInline aria-hidden style={fill} />;
}

const fill = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;
