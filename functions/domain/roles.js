export const CUSTOMER_ROLES = ['client', 'member', 'owner'];
export const MEMBER_ROLES = ['member'];
export const OWNER_ROLES = ['owner'];
export const STAFF_ROLES = ['staff'];
export const ALL_ROLES = [...CUSTOMER_ROLES, ...STAFF_ROLES];

export function hasAnyRole(roles, acceptedRoles) {
  return roles.some((role) => acceptedRoles.includes(role));
}

export function areRolesEqual(firstRoles, secondRoles) {
  return firstRoles.length === secondRoles.length && firstRoles.every((role) => secondRoles.includes(role));
}
