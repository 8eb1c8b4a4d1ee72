import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, type ReactNode } from 'react';
import { AppState, Linking, StyleSheet } from 'react-native';

import type { QrScannerProps } from './types';

export function NativeQrScanner({ onScan, overlay, renderDenied }: QrScannerProps): ReactNode {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!permission) return null;
  if (!permission.granted) {
    return renderDenied(
      () => void (permission.canAskAgain ? requestPermission() : Linking.openSettings()),
    );
  }
  return (
    <>
      <CameraView
        style={StyleSheet.absoluteFill}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={(result) => onScan(result.data)}
      />
      {overlay}
    </>
  );
}
