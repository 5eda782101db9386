export const newsHandlers = {};
