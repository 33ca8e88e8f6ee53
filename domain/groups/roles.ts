/** From the lowest to the highest. Each may do all that those before it may. */
export const ROLES = ['member', 'editor', 'admin', 'owner'] as const;
export type Role = (typeof ROLES)[number];

const LOWEST_ROLE_TO = {
  /** The forum, the chat, internal events, the member list and the teams. */
  takePart: 'member',
  /** Writing as the group, and changing or deleting what it has written. */
  postAsGroup: 'editor',
  /** Requests, roles, removals, teams, the portrait and the website. */
  administer: 'admin',
  changeOwners: 'owner',
  close: 'owner',
} as const satisfies Record<string, Role>;

export type Permission = keyof typeof LOWEST_ROLE_TO;

/** Someone who is no member has no role. */
export function roleMay(role: Role | undefined, permission: Permission): boolean {
  return role !== undefined && ROLES.indexOf(role) >= ROLES.indexOf(LOWEST_ROLE_TO[permission]);
}

export function rolesThatMay(permission: Permission): Role[] {
  return ROLES.filter((role) => roleMay(role, permission));
}

/** A user, whose groups are filed by id. */
interface HasRoles {
  groups: Record<string, { role: Role }>;
}

export function roleIn(user: HasRoles, groupId: string): Role | undefined {
  return user.groups[groupId]?.role;
}

export function mayInGroup(user: HasRoles, groupId: string, permission: Permission): boolean {
  return roleMay(roleIn(user, groupId), permission);
}

/** Whether someone may give a role to others, or take it from them. */
export function mayAssign(ownRole: Role | undefined, role: Role): boolean {
  return roleMay(ownRole, role === 'owner' ? 'changeOwners' : 'administer');
}
