import { openBrowserAsync } from 'expo-web-browser';
import type { ConsentBrowser } from './consentBrowser';
import { Failure } from './Failure';

const WINDOW_NAME = 'consent';
const WATCH_MS = 200;

/** The window opens blank during the tap, and gets its address later. The return page closes it. */
export const consentBrowser: ConsentBrowser = {
  client: 'web',
  prepare() {
    const popup = window.open('', WINDOW_NAME, 'width=500,height=700');
    if (!popup) throw new Failure('popup_blocked');
    return {
      async show({ url }) {
        if (!popup.closed) await openBrowserAsync(url, { windowName: WINDOW_NAME });
        while (!popup.closed) await new Promise((resolve) => setTimeout(resolve, WATCH_MS));
      },
      close: () => popup.close(),
    };
  },
};
