import {useEffect} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {BrandFrame, Button, Text} from '../../components';
import {useDevice} from '../../core/dependencies';

/** Takes the place of a screen that failed to draw. */
const RecoveryScreen = ({resetErrorBoundary}: FallbackProps) => {
  const {hideSplash} = useDevice();
  useEffect(() => {
    hideSplash();
  }, [hideSplash]);

  return (
    <BrandFrame>
      <Text role="heading" variant="header">
        Something went wrong
      </Text>
      <Text tone="muted">
        Your bookings and workouts are safe. Start again from Home.
      </Text>
      <Button label="Start again" onPress={resetErrorBoundary} />
    </BrandFrame>
  );
};

export default RecoveryScreen;
