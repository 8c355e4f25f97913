import { CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import type { QrCameraProps } from './scanner-contract';

export function QrCamera({ onScan, onProblem }: QrCameraProps): ReactElement | null {
  const [permission] = useCameraPermissions({ get: false, request: true });
  const denied = permission?.granted === false;
  const report = useEffectEvent(onProblem);
  useEffect(() => {
    if (denied) report('denied');
  }, [denied]);
  if (!permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onProblem('unavailable')}
    />
  );
}
