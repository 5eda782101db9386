export const assessmentHandlers = {};
