import {useCameraAccess} from '../../hooks/useCameraAccess';
import {useIsInView} from '../../hooks/useIsInView';
import CameraNotice from './CameraNotice';
import Viewfinder from './Viewfinder';

interface QrScannerProps {
  /** Called once for a code, however long it stays in view. */
  onCode(text: string): void;
}

/** A card that reads QR codes, or explains why it cannot. */
const QrScanner = ({onCode}: QrScannerProps) => {
  const inView = useIsInView();
  const {access, request, reportUnavailable, retry} = useCameraAccess(inView);

  return access === 'granted' ? (
    <Viewfinder
      active={inView}
      onCode={onCode}
      onUnavailable={reportUnavailable}
    />
  ) : (
    <CameraNotice obstacle={access} onAllow={request} onRetry={retry} />
  );
};

export default QrScanner;
