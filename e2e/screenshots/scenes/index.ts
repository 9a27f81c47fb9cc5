import { ALBUM_SCENES, LINER_NOTES_SCENES } from './albums';
import { ENROLLMENT_SCENES } from './enrollment';
import { HISTORY_SCENES } from './history';
import { NOW_PLAYING_SCENES, SESSION_SCENES } from './now-playing';
import type { SceneGroup } from './scene-group';
import { APP_SCENES, DEVICE_SCENES, PAYWALL_SCENES, SETTINGS_SCENES } from './settings';
import { FULL_SCREEN_SCENES, TV_SCENES, VISUALIZER_SCENES } from './visuals';

export const SCENE_GROUPS: SceneGroup[] = [
  SESSION_SCENES,
  NOW_PLAYING_SCENES,
  ALBUM_SCENES,
  LINER_NOTES_SCENES,
  PAYWALL_SCENES,
  SETTINGS_SCENES,
  APP_SCENES,
  HISTORY_SCENES,
  DEVICE_SCENES,
  ENROLLMENT_SCENES,
  VISUALIZER_SCENES,
  TV_SCENES,
  FULL_SCREEN_SCENES,
];
