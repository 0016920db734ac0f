import { useMemo } from 'react';
import { createApiClient, type ApiClient } from './api-client';
import { useServices } from './services-context';

export function useApiClient(): ApiClient {
  const { server } = useServices();
  return useMemo(() => createApiClient(server), [server]);
}
