import type * as phone from './textScale';

// React Native for Web sizes text in pixels, which ignore the browser's font size setting.
const textScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale: typeof phone.useTextScale = () => ({ textScale, manualTextScale: textScale });
