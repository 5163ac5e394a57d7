import type { NotificationPermission } from './notificationPermission';

export const notificationPermission: NotificationPermission = {
  // Browsers offer the prompt only over HTTPS, and notices show inside the app without it.
  request: async () =>
    !window.isSecureContext ||
    !('Notification' in window) ||
    (await Notification.requestPermission()) === 'granted',
  openSettings: null,
};
