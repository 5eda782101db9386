export const assessmentScreens = {};
