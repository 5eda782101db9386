export const referralHandlers = {};
