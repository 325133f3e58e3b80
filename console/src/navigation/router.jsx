import { createHashRouter, Navigate } from 'react-router';

import Layout, { PageFailure } from './Layout';
import { NotFoundState } from '../components/RecordPage';
import AccountPage from '../pages/accounts/AccountPage';
import AccountsPage from '../pages/accounts/AccountsPage';
import AircraftPage from '../pages/aircraft/AircraftPage';
import FleetPage from '../pages/aircraft/FleetPage';
import EmptyLegsPage from '../pages/emptyLegs/EmptyLegsPage';
import FlightPage from '../pages/flights/FlightPage';
import FlightsPage from '../pages/flights/FlightsPage';
import InboxPage from '../pages/inbox/InboxPage';
import RequestPage from '../pages/requests/RequestPage';
import RequestsPage from '../pages/requests/RequestsPage';

const PAGE_ROUTES = [
  { index: true, element: <Navigate to="/requests" replace /> },
  { path: 'requests', Component: RequestsPage },
  { path: 'requests/:userId/:requestId', Component: RequestPage },
  { path: 'flights', Component: FlightsPage },
  { path: 'flights/:userId/:flightId', Component: FlightPage },
  { path: 'inbox/:userId?', Component: InboxPage },
  { path: 'accounts', Component: AccountsPage },
  { path: 'accounts/:userId', Component: AccountPage },
  { path: 'empty-legs', Component: EmptyLegsPage },
  { path: 'aircraft', Component: FleetPage },
  { path: 'aircraft/:userId/:aircraftId', Component: AircraftPage },
  { path: '*', Component: NotFoundState },
];

// Routes are in the URL's fragment, so a static host needs no rewrite rule.
export const router = createHashRouter([
  { Component: Layout, children: [{ ErrorBoundary: PageFailure, children: PAGE_ROUTES }] },
]);
