import { Linking, PermissionsAndroid, Platform } from 'react-native';

export interface NotificationPermission {
  request(): Promise<boolean>;
  /** Null where the platform has no address for its settings. */
  openSettings: (() => void) | null;
}

const FIRST_ANDROID_THAT_ASKS = 33;

export const notificationPermission: NotificationPermission = {
  async request() {
    // Notices show inside the app, for which iOS and older Androids have no permission to ask.
    if (Platform.OS !== 'android' || Platform.Version < FIRST_ANDROID_THAT_ASKS) return true;
    const answer = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    return answer === PermissionsAndroid.RESULTS.GRANTED;
  },
  openSettings: () => void Linking.openSettings(),
};
