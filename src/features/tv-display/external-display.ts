/** 'closed' means that the user closed the desktop's TV window. */
export type ExternalDisplayEvent = 'connected' | 'disconnected' | 'closed';

export type PresentOutcome =
  | 'presented'
  /** The window opened, but the browser did not allow placing it on another screen. */
  | 'presentedUnplaced'
  | 'noScreen'
  | 'popupBlocked';

/** A second screen that shows the TV display while the device stays the remote. */
export interface ExternalDisplay {
  /** Phones emit 'connected', also for a screen that is already there. Desktops never do. */
  subscribe(listener: (event: ExternalDisplayEvent) => void): () => void;
  present(): Promise<PresentOutcome>;
  dismiss(): Promise<void>;
}

/** The TV's `AppRegistry` component on phones, and its window's name on desktop. */
export const TV_ROOT_NAME = 'gatefold-tv';
