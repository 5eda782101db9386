import type {Platform} from './platforms';
import {runReactNative} from './run';

interface AutolinkingConfig {
  project: Partial<Record<Platform, object | null>>;
  dependencies: Record<
    string,
    {name: string; platforms: Record<Platform, object | null>}
  >;
}

const LEFT_OUT: Record<Platform, string[]> = {
  android: [],
  ios: ['react-native-vision-camera-barcode-scanner'],
};

/** Fails unless exactly the expected libraries link. Returns how many do. */
export function checkAutolinking(platform: Platform): number {
  const {project, dependencies}: AutolinkingConfig = JSON.parse(
    runReactNative(['config']),
  );
  if (!project[platform]) {
    throw new Error(`Autolinking found no ${platform} project.`);
  }

  const libraries = Object.values(dependencies);
  for (const {name, platforms} of libraries) {
    const shouldLink = !LEFT_OUT[platform].includes(name);
    if (shouldLink && !platforms[platform]) {
      throw new Error(`${name} is not linked on ${platform}.`);
    }
    if (!shouldLink && platforms[platform]) {
      throw new Error(`${name} must not be linked on ${platform}.`);
    }
  }
  return libraries.filter(({platforms}) => platforms[platform]).length;
}
