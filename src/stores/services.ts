import { atom } from 'jotai';

import type { Services } from '@/services/types';

const providedServicesAtom = atom<Services | null>(null);

export const servicesAtom = atom(
  (get): Services => {
    const services = get(providedServicesAtom);
    if (!services) throw new Error('servicesAtom was read before the store was initialized');
    return services;
  },
  (_get, set, services: Services): void => set(providedServicesAtom, services),
);
