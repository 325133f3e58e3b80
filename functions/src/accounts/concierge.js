/** Builds the concierge that is stored on an account. Each user's chat channel has the user's ID. */
export function buildConcierge(userId, { displayName, phone }) {
  return { id: phone.replace(/\D/g, ''), displayName, phone, chatChannelId: userId };
}
