import { Camera, CameraView } from 'expo-camera';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

interface ViewfinderProps {
  /** Called many times a second while a code is in view. */
  onScan: (text: string) => void;
  /** The camera is missing, or another app has it. */
  onFailure: () => void;
  style: StyleProp<ViewStyle>;
}

export interface QrScanner {
  askForCamera: () => Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

export const qrScanner: QrScanner | undefined = {
  askForCamera: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder: ({ onScan, onFailure, style }) => (
    <CameraView
      accessible
      aria-label="Camera"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onFailure}
      style={style}
    />
  ),
};
