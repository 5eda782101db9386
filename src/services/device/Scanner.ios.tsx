import {isScannedCode, useObjectOutput} from 'react-native-vision-camera';
import type {ScannedObjectType} from 'react-native-vision-camera';
import BackCamera from './BackCamera';
import type {ScannerProps} from './types';

// A new array on each render would rebuild the camera session.
const QR_ONLY: ScannedObjectType[] = ['qr'];

const Scanner = ({onCode, ...cameraProps}: ScannerProps) => {
  const output = useObjectOutput({
    types: QR_ONLY,
    onObjectsScanned: objects => {
      const text = objects.find(isScannedCode)?.value;
      if (text) {
        onCode(text);
      }
    },
  });

  return <BackCamera output={output} {...cameraProps} />;
};

export default Scanner;
