import type { Area } from '../core/area';
import { changeMembership } from './changeMembership';
import { clearUpAfterGroup, closeGroup } from './closeGroup';
import { councilFigures } from './councilFigures';
import { followGroup } from './followers';
import { forgetForum } from './forgetForum';
import { groupsOfPerson } from './groupsOfPerson';
import { acceptInvitation, invitation, previewInvitation } from './invitations';
import { admitWaiting, approveRequests } from './requests';
import { restampAuthorGroup, restampOwnGroups } from './restampCopies';
import { saveGroup } from './saveGroup';
import { leaveAllGroups } from './succession';
import { clearUpAfterTeam, deleteTeam, saveTeam } from './teams';

export const groupsArea: Area = {
  endpoints: [
    saveGroup,
    closeGroup,
    changeMembership,
    followGroup,
    approveRequests,
    invitation,
    previewInvitation,
    acceptInvitation,
    saveTeam,
    deleteTeam,
    groupsOfPerson,
    councilFigures,
  ],
  jobs: [
    admitWaiting,
    restampAuthorGroup,
    restampOwnGroups,
    clearUpAfterGroup,
    clearUpAfterTeam,
    leaveAllGroups,
    forgetForum,
  ],
};
