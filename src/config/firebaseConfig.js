// Expo inlines only static `process.env.EXPO_PUBLIC_*` references, so each variable is spelled out.
function readRequiredVariables() {
  return {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
  };
}

export function listMissingVariables() {
  return Object.entries(readRequiredVariables())
    .filter(([, value]) => !value)
    .map(([name]) => name);
}

export function getFirebaseConfig() {
  const variables = readRequiredVariables();
  return {
    apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    functionsUrl: variables.EXPO_PUBLIC_FUNCTIONS_URL.replace(/\/$/, ''),
  };
}
