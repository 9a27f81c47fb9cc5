import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { ApiSchemas } from '@/lib/api/api-types';
import { requestWithTimeout } from '@/lib/api/request-data';
import { useRuntime } from '@/runtime/runtime-context';

export type LearnedRecord = ApiSchemas['Enrollment'];

export const ENROLLMENT_TIMEOUT_MS = 15_000;
const ENROLLMENT_LIST_KEY = ['enrollments'];

export function useLearnedRecords(): UseQueryResult<ApiSchemas['EnrollmentList']> {
  const { api } = useRuntime().services;
  return useQuery({
    queryKey: ENROLLMENT_LIST_KEY,
    queryFn: () =>
      requestWithTimeout(ENROLLMENT_TIMEOUT_MS, (signal) => api.GET('/enrollments', { signal })),
    // A linked device can change the list at any time.
    staleTime: 0,
  });
}

/** Albums are refreshed too, because their durations follow what is learned. */
export async function refreshEnrollmentQueries(queryClient: QueryClient): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: ['album'] });
  await queryClient.invalidateQueries({ queryKey: ENROLLMENT_LIST_KEY });
}
