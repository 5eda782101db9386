// The phone and the preview import this file, so it must stay free of Node.

/** The `demo-` prefix keeps Firebase's tools away from any real project. */
export const PROJECT_ID = 'demo-spotwell';

export type EmulatorPorts = {
  auth: number;
  firestore: number;
  functions: number;
};

/** The fixed ports of `npm run dev`. */
export const DEV_PORTS: EmulatorPorts = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
};
