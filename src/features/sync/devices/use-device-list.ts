import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '@/runtime/runtime-context';

import type { DeviceList } from '../sync-api';

export const DEVICE_LIST_KEY = ['sync', 'devices'];

export function useDeviceList(options: {
  enabled: boolean;
  refetchInterval?: number;
}): UseQueryResult<DeviceList> {
  const { sync } = useRuntime();
  return useQuery({
    queryKey: DEVICE_LIST_KEY,
    queryFn: sync.listDevices,
    staleTime: 0,
    ...options,
  });
}
