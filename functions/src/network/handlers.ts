import {saveClub} from '../clubs/saveClub';
import {listTeam} from './listTeam';
import {setRole} from './setRole';

export const networkHandlers = {saveClub, listTeam, setRole};
