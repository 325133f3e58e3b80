import { createContext } from 'react';

/** The Firebase client that the entry point created. */
export const ClientContext = createContext(null);

/** The signed-in staff member's account. */
export const StaffContext = createContext(null);
