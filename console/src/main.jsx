import { createFirebaseClient } from './data/firebaseClient';
import MissingSettingsPage from './pages/signIn/MissingSettingsPage';
import { renderConsole, renderPage } from './renderConsole';

const VARIABLE_NAMES = ['VITE_FIREBASE_API_KEY', 'VITE_FIREBASE_PROJECT_ID', 'VITE_FUNCTIONS_URL'];

const missingNames = VARIABLE_NAMES.filter((name) => !import.meta.env[name]);
if (missingNames.length > 0) {
  renderPage(<MissingSettingsPage variableNames={missingNames} />);
} else {
  const [apiKey, projectId, functionsUrl] = VARIABLE_NAMES.map((name) => import.meta.env[name]);
  renderConsole(createFirebaseClient({ apiKey, projectId, functionsUrl }));
}
