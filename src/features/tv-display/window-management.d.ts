// The Window Management API (https://w3c.github.io/window-management/), absent from lib.dom.

interface Screen {
  readonly isExtended?: boolean;
}

interface ScreenDetailed extends Screen {
  readonly availLeft: number;
  readonly availTop: number;
  readonly isInternal: boolean;
}

interface ScreenDetails extends EventTarget {
  readonly screens: readonly ScreenDetailed[];
  readonly currentScreen: ScreenDetailed;
}

interface Window {
  getScreenDetails?(): Promise<ScreenDetails>;
}
