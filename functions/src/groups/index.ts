import type { Area } from '../core/area';
import { changeMembership } from './changeMembership';
import { clearUpAfterGroup, closeGroup } from './closeGroup';
import { forgetForum } from './forgetForum';
import { restampOwnGroups } from './ownGroups';
import { saveGroup } from './saveGroup';
import { leaveAllGroups } from './succession';
import { deleteTeam, saveTeam } from './teams';

export const groupsArea: Area = {
  endpoints: [saveGroup, closeGroup, changeMembership, saveTeam, deleteTeam],
  jobs: [restampOwnGroups, clearUpAfterGroup, leaveAllGroups, forgetForum],
};
