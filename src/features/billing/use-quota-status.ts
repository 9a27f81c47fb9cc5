import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/shallow';

import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/runtime/runtime-context';

import type { QuotaStatus } from './quota-rules';

const REFRESH_INTERVAL_MS = 60_000;

export function useQuotaStatus(): QuotaStatus {
  const { quota } = useRuntime();
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const getStableStatus = useShallow(quota.getStatus);
  return useSyncExternalStore(quota.subscribe, () => getStableStatus(nowMs));
}
