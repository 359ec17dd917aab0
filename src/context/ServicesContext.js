import { createContext, useMemo } from 'react';
import { createShelf } from '../controllers/shelf.js';

export const ServicesContext = createContext(null);

export const ServicesProvider = ({ services, children }) => {
  const value = useMemo(
    () => ({ ...services, shelf: createShelf(services.storage) }),
    [services],
  );
  return <ServicesContext value={value}>{children}</ServicesContext>;
};
