/** `teams/{id}`: some of a group's members, with a chat of their own. The whole group reads it. */
export interface Team {
  id: string;
  groupId: string;
  name: string;
  sortName: string;
  memberIds: string[];
}
