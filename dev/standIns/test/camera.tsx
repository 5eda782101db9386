import {useEffect} from 'react';
import {View} from 'react-native';
import type {
  Camera,
  CameraPermission,
  ScannerProps,
} from '../../../src/services/device/types';

export interface TestCamera extends Camera {
  /** Starts as `notAsked`. */
  setPermission(permission: CameraPermission): void;
  /** A request is granted unless this says otherwise. */
  answerNextRequest(answer: CameraPermission): void;
  /** Scanners report that they are unavailable, now and when mounted later. */
  setUnavailable(): void;
  /** Delivers one frame with this QR code to each active scanner. */
  show(text: string): void;
  isScanning(): boolean;
  isTorchOn(): boolean;
}

export function createTestCamera(): TestCamera {
  const mounted = new Set<ScannerProps>();
  let permission: CameraPermission = 'notAsked';
  let nextAnswer: CameraPermission = 'granted';
  let available = true;

  const activeScanners = () =>
    available && permission === 'granted'
      ? [...mounted].filter(scanner => scanner.active)
      : [];
  const reportUnavailable = () =>
    mounted.forEach(scanner => scanner.onUnavailable());

  const Scanner = (props: ScannerProps) => {
    useEffect(() => {
      mounted.add(props);
      return () => {
        mounted.delete(props);
      };
    }, [props]);

    useEffect(() => {
      if (!available) {
        reportUnavailable();
      }
    }, []);

    return <View accessibilityLabel="Camera preview" style={props.style} />;
  };

  return {
    setPermission(next) {
      permission = next;
    },
    answerNextRequest(answer) {
      nextAnswer = answer;
    },
    setUnavailable() {
      available = false;
      reportUnavailable();
    },
    show: text => activeScanners().forEach(scanner => scanner.onCode(text)),
    isScanning: () => activeScanners().length > 0,
    isTorchOn: () => activeScanners().some(scanner => scanner.torch),

    getPermission: () => permission,
    async requestPermission() {
      if (permission === 'notAsked') {
        permission = nextAnswer;
        nextAnswer = 'granted';
      }
      return permission;
    },
    Scanner,
  };
}
