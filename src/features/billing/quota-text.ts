import { format } from 'date-fns';

import type { PlanId } from './billing';
import { FREE_RECORDS_PER_MONTH, type QuotaStatus } from './quota-rules';

export const PLAN_TEXTS: Record<PlanId, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};

/** The no-break space keeps the date on one line. */
function formatDayAndMonth(timeMs: number): string {
  return format(timeMs, 'd\u00A0MMMM');
}

export function describeQuota(status: QuotaStatus): string {
  switch (status.kind) {
    case 'subscribed':
      return 'Unlimited records';
    case 'trial':
      return `Unlimited until ${formatDayAndMonth(status.endsAtMs)}, then ${FREE_RECORDS_PER_MONTH} records a month`;
    case 'free': {
      // Linked devices can exceed the limit together while offline.
      const usedCount = Math.min(status.usedCount, FREE_RECORDS_PER_MONTH);
      return `${usedCount} of ${FREE_RECORDS_PER_MONTH} records used, resets ${formatDayAndMonth(status.resetsAtMs)}`;
    }
  }
}
