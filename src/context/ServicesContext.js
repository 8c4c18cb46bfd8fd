import { createContext, useContext } from 'react';

export const PlatformContext = createContext(null);
export const ServicesContext = createContext(null);

export const usePlatform = () => useContext(PlatformContext);
export const useServices = () => useContext(ServicesContext);
