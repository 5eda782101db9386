export const deskHandlers = {};
