import type { Services } from '../services/services';
import { useAppDependencies } from './appContext';

export function useServices(): Services {
  return useAppDependencies().services;
}
