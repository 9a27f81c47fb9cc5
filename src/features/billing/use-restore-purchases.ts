import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '@/runtime/runtime-context';

import { isEntitlementActive } from './billing';

interface RestorePurchases {
  restore(): void;
  isRestoring: boolean;
}

export function useRestorePurchases(): RestorePurchases {
  const { subscription, toasts, services } = useRuntime();
  const mutation = useMutation({
    mutationFn: () => subscription.restore(),
    onSuccess(entitlement) {
      const isActive = isEntitlementActive(entitlement, services.clock.now());
      toasts.show({ message: isActive ? 'Subscription restored' : 'No subscription to restore' });
    },
    onError: () => toasts.show({ message: 'The store didn’t answer. Try again in a moment.' }),
  });
  return { restore: () => mutation.mutate(), isRestoring: mutation.isPending };
}
