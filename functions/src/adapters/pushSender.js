const PLATFORM_CODES = { ios: 1, android: 2 };
const REQUEST_TIMEOUT_MS = 5000;

function buildRelayRequest(pushRelayUrl) {
  const { origin, pathname, username, password } = new URL(pushRelayUrl);
  const headers = { 'Content-Type': 'application/json' };
  // fetch rejects a URL that has credentials, so they move to a header.
  if (username) {
    headers.Authorization = `Basic ${Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64')}`;
  }
  return { url: `${origin}${pathname.replace(/\/$/, '')}/api/push`, headers };
}

/** Sends through the operator's own Gorush relay. `sendPush` resolves with whether a relay took the notification. */
export function createPushSender({ pushRelayUrl, iosBundleId }) {
  return {
    async sendPush({ devices, title, message, badge, data }) {
      if (!pushRelayUrl || pushRelayUrl === 'none') {
        return false;
      }
      const notifications = devices.map(({ token, platform }) => ({
        tokens: [token],
        platform: PLATFORM_CODES[platform],
        title,
        message,
        badge,
        data,
        priority: 'high',
        // On Android, `topic` would name a broadcast topic.
        ...(platform === 'ios' && { topic: iosBundleId, sound: 'default' }),
      }));
      const { url, headers } = buildRelayRequest(pushRelayUrl);
      const body = JSON.stringify({ notifications });
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body,
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) {
        throw new Error(`The push relay answered with HTTP status ${response.status}`);
      }
      return true;
    },
  };
}
