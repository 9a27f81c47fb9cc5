import type { Href } from 'expo-router';

/** The Album Picker, with each album leading straight to "Learn this record". */
export const LEARN_PICKER_HREF: Href = { pathname: '/album-picker', params: { purpose: 'learn' } };
