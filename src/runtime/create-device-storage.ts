import type { DeviceStorage, KeyValueStorage, StorageFault } from '@/lib/persisted-store';
import type { Toasts } from '@/lib/toasts';

const FAULT_MESSAGES: Record<StorageFault, string> = {
  writeFailed: 'Gatefold couldn’t save to this device. Free up some storage.',
  corruptValue: 'Some saved data was damaged and has been set aside. The rest is safe.',
};

export function createDeviceStorage(keyValue: KeyValueStorage, toasts: Toasts): DeviceStorage {
  return {
    keyValue,
    reportFault(fault, cause) {
      console.warn(`Device storage fault: ${fault}`, cause);
      toasts.show({ message: FAULT_MESSAGES[fault] });
    },
  };
}
