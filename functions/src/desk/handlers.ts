import {findPeople} from './findPeople';

export const deskHandlers = {findPeople};
