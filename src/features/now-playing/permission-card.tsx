import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/runtime/runtime-context';

/** Explains why Gatefold cannot hear. Renders nothing while the microphone works. */
export function PermissionCard(): ReactElement | null {
  const { listening, services } = useRuntime();
  const access = useStore(listening.microphoneStore, (state) => state.access);
  const { openSystemSettings } = services.microphone;
  const requestAccess = (): void => void listening.requestMicrophoneAccess();

  switch (access) {
    case 'granted':
      return null;
    case 'undetermined':
      return (
        <Notice
          icon="mic-outline"
          title="Gatefold needs the microphone"
          message="It sends only a fingerprint, never the sound."
        >
          <Button label="Allow microphone" onPress={requestAccess} />
        </Notice>
      );
    case 'denied':
      return (
        <Notice
          icon="mic-off-outline"
          title="Microphone access is off"
          message={
            openSystemSettings
              ? 'Allow it so Gatefold can hear your records. It sends only a fingerprint, never the sound.'
              : 'Allow the microphone in this site’s settings, beside the address bar or in the window’s menu.'
          }
        >
          {openSystemSettings ? (
            <Button label="Open Settings" onPress={() => void openSystemSettings()} />
          ) : (
            <Button label="Try again" onPress={requestAccess} />
          )}
        </Notice>
      );
    case 'unavailable':
      return (
        <Notice
          icon="mic-off-outline"
          title="The microphone isn’t available"
          message="A call or another app may be using it, or none is connected."
          isError
        >
          <Button label="Try again" variant="secondary" onPress={requestAccess} />
        </Notice>
      );
  }
}
