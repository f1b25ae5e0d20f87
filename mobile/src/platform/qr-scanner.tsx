import { Camera, CameraView } from 'expo-camera';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface QrScanner {
  askForCamera: () => Promise<boolean>;
  /** Calls `onScan` many times a second while a code is in view. */
  Viewfinder: ComponentType<{ onScan: (text: string) => void; style: StyleProp<ViewStyle> }>;
}

export const qrScanner: QrScanner | undefined = {
  askForCamera: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder: ({ onScan, style }) => (
    <CameraView
      accessible
      aria-label="Camera"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={style}
    />
  ),
};
