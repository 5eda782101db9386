/** Set by the preview's server to the ports of the emulators beside it. */
declare const EMULATOR_PORTS: import('../emulators/address').EmulatorPorts;
