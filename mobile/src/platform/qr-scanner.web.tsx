import type * as Phone from './qr-scanner';

/** In a browser expo-camera loads its decoder from a CDN, and the app calls no third party. */
export const qrScanner: typeof Phone.qrScanner = undefined;
