export const networkScreens = {};
