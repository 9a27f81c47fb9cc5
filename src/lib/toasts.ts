import { createStore, type StoreApi } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export interface Toasts {
  store: StoreApi<{ toast: Toast | null }>;
  show(toast: Toast): void;
  dismiss(): void;
}

export function createToasts(): Toasts {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  return {
    store,
    show: (toast) => store.setState({ toast }),
    dismiss: () => store.setState({ toast: null }),
  };
}
