import '@mantine/core/styles.css';
import '@mantine/dropzone/styles.css';
import '@mantine/notifications/styles.css';
import './styles/console.css';

import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import App from './App';
import { ClientContext } from './data/contexts';
import { resolveCssVariables, theme } from './styles/theme';

export function renderPage(page) {
  createRoot(document.getElementById('root')).render(
    <StrictMode>
      <MantineProvider theme={theme} cssVariablesResolver={resolveCssVariables} forceColorScheme="dark">
        <Notifications position="top-center" limit={2} />
        {page}
      </MantineProvider>
    </StrictMode>,
  );
}

/** `client` is `{ auth, firestore, functions, functionsUrl }`. */
export function renderConsole(client) {
  renderPage(
    <ClientContext value={client}>
      <App />
    </ClientContext>,
  );
}
