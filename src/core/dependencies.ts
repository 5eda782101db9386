import type {CountryCode} from '../domain/phone';
import type {PushGateway} from '../domain/push/interfaces';
import type {Device} from '../services/device/types';
import type {Backend} from '../services/firebase/backend';
import {createRequiredContext} from './requiredContext';

/** What an entry point hands to the app. */
export interface Dependencies {
  backend: Backend;
  device: Device;
  push: PushGateway;
  settings: {
    privacyPolicyUrl: string;
    /** The country that phone and club forms start with. */
    defaultCountry: CountryCode;
  };
}

export const [DependenciesContext, useDependencies] =
  createRequiredContext<Dependencies>('Dependencies');

export const useBackend = () => useDependencies().backend;
export const useDevice = () => useDependencies().device;
