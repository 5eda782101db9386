import EditMachineScreen from './EditMachineScreen';
import MachineScreen from './MachineScreen';
import ManageMachinesScreen from './ManageMachinesScreen';
import NewMachineScreen from './NewMachineScreen';
import ScanScreen from './ScanScreen';

export const machineScreens = {Scan: ScanScreen, Machine: MachineScreen};

export const machineStaffScreens = {
  ManageMachines: ManageMachinesScreen,
  NewMachine: NewMachineScreen,
  EditMachine: EditMachineScreen,
};
