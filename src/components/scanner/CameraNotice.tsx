import {useDevice} from '../../core/dependencies';
import type {CameraAccess} from '../../hooks/useCameraAccess';
import Button from '../basics/Button';
import TextButton from '../basics/TextButton';
import Card from '../content/Card';
import EmptyState, {type EmptyStateProps} from '../feedback/EmptyState';

type Obstacle = Exclude<CameraAccess, 'granted'>;

const EXPLANATIONS: Record<Obstacle, EmptyStateProps> = {
  notAsked: {
    icon: 'qrcode-scan',
    title: 'Scan with your camera',
    hint: 'Spotwell uses the camera only to read QR codes. Nothing is recorded.',
  },
  denied: {
    icon: 'camera-off-outline',
    title: 'Camera access is off',
    hint: 'Spotwell needs the camera to read QR codes. Nothing is recorded.',
  },
  blocked: {
    icon: 'camera-off-outline',
    title: 'Camera access is off',
    hint: 'To read QR codes, allow the camera for Spotwell in your phone’s settings.',
  },
  unavailable: {
    icon: 'camera-off-outline',
    title: 'No camera available',
    hint: 'This phone has no back camera, or another app is using it.',
  },
};

interface CameraNoticeProps {
  obstacle: Obstacle;
  onAllow(): void;
  onRetry(): void;
}

/** Says why there is no viewfinder, and how to get one. */
const CameraNotice = ({obstacle, onAllow, onRetry}: CameraNoticeProps) => {
  const {links} = useDevice();
  const settings = {
    label: 'Open settings',
    onPress: () => links.openSettings(),
  };
  const mainAction = {
    // App Review refuses "Allow" on a button that leads to the first prompt.
    notAsked: {label: 'Continue', onPress: onAllow},
    denied: {label: 'Allow camera', onPress: onAllow},
    blocked: settings,
    unavailable: {label: 'Try the camera again', onPress: onRetry},
  }[obstacle];

  return (
    <Card>
      <EmptyState {...EXPLANATIONS[obstacle]} />
      <Button {...mainAction} />
      {(obstacle === 'denied' || obstacle === 'unavailable') && (
        <TextButton {...settings} />
      )}
    </Card>
  );
};

export default CameraNotice;
