export const coachScreens = {};
