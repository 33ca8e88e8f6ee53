import type { Area } from '../core/area';
import { changeMembership } from './changeMembership';
import { clearUpAfterGroup, closeGroup } from './closeGroup';
import { forgetForum } from './forgetForum';
import { groupsOfPerson } from './groupsOfPerson';
import { restampAuthorGroup, restampOwnGroups } from './restampCopies';
import { saveGroup } from './saveGroup';
import { leaveAllGroups } from './succession';
import { clearUpAfterTeam, deleteTeam, saveTeam } from './teams';

export const groupsArea: Area = {
  endpoints: [saveGroup, closeGroup, changeMembership, saveTeam, deleteTeam, groupsOfPerson],
  jobs: [
    restampAuthorGroup,
    restampOwnGroups,
    clearUpAfterGroup,
    clearUpAfterTeam,
    leaveAllGroups,
    forgetForum,
  ],
};
