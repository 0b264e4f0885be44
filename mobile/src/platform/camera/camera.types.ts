/** Each has its own symbologies, so that the barcodes on a pallet's cartons are not taken for its label. */
export type CodeKind = 'labels' | 'products';

export type CameraState =
  'starting' | 'running' | 'running_with_torch' | 'denied' | 'unavailable';

export interface CodeCameraProps {
  reads: CodeKind;
  torch: boolean;
  /** The codes in view, frame after frame. None means that the last one has left. */
  onFrame(codes: string[]): void;
  /** Must keep its identity between renders. */
  onState(state: CameraState): void;
}
