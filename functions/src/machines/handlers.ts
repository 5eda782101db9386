export const machineHandlers = {};
