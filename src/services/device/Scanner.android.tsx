import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import type {TargetBarcodeFormat} from 'react-native-vision-camera-barcode-scanner';
import BackCamera from './BackCamera';
import type {ScannerProps} from './types';

// A new array on each render would rebuild the camera session.
const QR_ONLY: TargetBarcodeFormat[] = ['qr-code'];

const Scanner = ({onCode, ...cameraProps}: ScannerProps) => {
  const output = useBarcodeScannerOutput({
    barcodeFormats: QR_ONLY,
    onBarcodeScanned: barcodes => {
      const text = barcodes[0]?.rawValue;
      if (text) {
        onCode(text);
      }
    },
    onError: () => cameraProps.onUnavailable(),
  });

  return <BackCamera output={output} {...cameraProps} />;
};

export default Scanner;
