import { useState } from 'react';

/** Returns one ID for the life of a form, so that a repeated submission cannot create a second record. */
export function useNewId() {
  return useState(() => crypto.randomUUID())[0];
}
