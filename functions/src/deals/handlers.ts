import {removeDeal, saveDeal} from './deals';
import {removePartner, savePartner} from './partners';

export const dealHandlers = {savePartner, removePartner, saveDeal, removeDeal};
