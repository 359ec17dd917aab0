import { createContext } from 'react';

/** The project that the screen belongs to, with the person's `role` in it. */
export const ProjectContext = createContext(null);
