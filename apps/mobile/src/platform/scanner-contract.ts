/** `denied`: the person or the system refused the camera. `unavailable`: there is none, or it would not start. */
export type CameraProblem = 'denied' | 'unavailable';

/** The camera fills its parent and runs for as long as it is mounted. */
export interface QrCameraProps {
  /** Called again and again while a code is in view. */
  onScan: (text: string) => void;
  onProblem: (problem: CameraProblem) => void;
}
