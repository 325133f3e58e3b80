export const ROLE_LABELS = { client: 'Client', member: 'Member', owner: 'Owner', staff: 'Staff' };

export const SCHEDULE_KINDS = {
  maintenance: { label: 'Maintenance', tone: 'danger' },
  owner: { label: 'Owner flight', tone: 'accent' },
  charter: { label: 'Charter', tone: 'info' },
  block: { label: 'Held by the owner', tone: 'subdued' },
};

export function formatRoles(roles) {
  return roles.map((role) => ROLE_LABELS[role]).join(', ');
}

/** Converts `{ value: label }` to the options of a select. */
export function listOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}
