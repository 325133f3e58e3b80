/** Returns the IDs of the queued mutations that depend, directly or not, on an earlier refused one. */
export function listBlockedIds(mutations, definitions) {
  const unavailableKeys = new Set();
  const blockedIds = [];
  for (const { id, type, input, status } of mutations) {
    const { getProvidedKey, listRequiredKeys } = definitions[type];
    const isBlocked = status === 'queued' && listRequiredKeys?.(input).some((key) => unavailableKeys.has(key));
    if (isBlocked) {
      blockedIds.push(id);
    }
    if ((isBlocked || status === 'refused') && getProvidedKey) {
      unavailableKeys.add(getProvidedKey(input));
    }
  }
  return blockedIds;
}

export function findNextMutation(mutations, definitions) {
  const blockedIds = listBlockedIds(mutations, definitions);
  return mutations.find(({ id, status }) => status === 'queued' && !blockedIds.includes(id));
}
