import MachineScreen from './MachineScreen';
import ManageMachinesScreen from './ManageMachinesScreen';
import ScanScreen from './ScanScreen';

export const machineScreens = {Scan: ScanScreen, Machine: MachineScreen};

export const machineStaffScreens = {ManageMachines: ManageMachinesScreen};
