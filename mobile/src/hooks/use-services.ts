import { createContext, use } from 'react';
import type { Services } from '@/services';

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('A screen was drawn before the log was opened');
  return services;
}
