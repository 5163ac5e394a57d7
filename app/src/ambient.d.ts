import 'i18next';
import 'styled-components/native';
import type { Look } from './constants/look';
import type { english } from './i18n/english';

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merging needs an interface
  export interface DefaultTheme extends Look {}
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

declare global {
  const process: { env: { EXPO_PUBLIC_API_URL?: string } };
}
