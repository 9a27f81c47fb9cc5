import {
  TV_ROOT_NAME,
  type ExternalDisplay,
  type ExternalDisplayEvent,
  type PresentOutcome,
} from './external-display';

const UNPLACED_WINDOW_FEATURES = 'popup,width=1280,height=720';
/** No event tells an opener that its window closed, and the window's own fire on reloads too. */
const CLOSE_POLL_INTERVAL_MS = 300;

/** Null when the browser lacks the Window Management API or the user denied it. */
async function requestScreenDetails(): Promise<ScreenDetails | null> {
  try {
    return (await window.getScreenDetails?.()) ?? null;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

/** Among the screens that do not hold the app: external before built-in, then the largest. */
function selectTvScreen({ screens, currentScreen }: ScreenDetails): ScreenDetailed | undefined {
  return screens
    .filter((screen) => screen !== currentScreen)
    .sort((a, b) => Number(a.isInternal) - Number(b.isInternal) || b.width - a.width)[0];
}

function getWindowFeatures(screen: ScreenDetailed | undefined): string {
  if (screen === undefined) return UNPLACED_WINDOW_FEATURES;
  const { availLeft, availTop, availWidth, availHeight } = screen;
  return `popup,left=${availLeft},top=${availTop},width=${availWidth},height=${availHeight}`;
}

export function createDeviceExternalDisplay(): ExternalDisplay {
  const listeners = new Set<(event: ExternalDisplayEvent) => void>();
  let closeTvWindow: (() => void) | null = null;

  function endPresentation(event: ExternalDisplayEvent): void {
    closeTvWindow?.();
    listeners.forEach((listener) => listener(event));
  }

  async function present(): Promise<PresentOutcome> {
    if (window.screen.isExtended === false) return 'noScreen';
    const details = await requestScreenDetails();
    const tvScreen = details === null ? undefined : selectTvScreen(details);
    const tvWindow = window.open('/', TV_ROOT_NAME, getWindowFeatures(tvScreen));
    if (tvWindow === null) return 'popupBlocked';

    const closePollTimer = setInterval(() => {
      if (tvWindow.closed) endPresentation('closed');
    }, CLOSE_POLL_INTERVAL_MS);
    const listenerController = new AbortController();
    const { signal } = listenerController;
    const checkTvScreen = (): void => {
      if (tvScreen && !details?.screens.includes(tvScreen)) endPresentation('disconnected');
    };
    details?.addEventListener('screenschange', checkTvScreen, { signal });
    // The TV window reads this window's runtime, so it cannot outlive it.
    window.addEventListener('pagehide', () => endPresentation('closed'), { signal });

    closeTvWindow = () => {
      closeTvWindow = null;
      clearInterval(closePollTimer);
      listenerController.abort();
      tvWindow.close();
    };
    return tvScreen === undefined ? 'presentedUnplaced' : 'presented';
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    present,
    dismiss: async () => closeTvWindow?.(),
  };
}
