import { useAppContext } from '@/store';

export function useApi() {
  return useAppContext().api;
}
