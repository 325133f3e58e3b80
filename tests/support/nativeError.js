/** A rejection as an Expo native module delivers it. */
export const createNativeError = (code) => Object.assign(new Error(`Native call rejected with ${code}`), { code });
