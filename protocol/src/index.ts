/** What a device and the sync server say to each other. The app bundles this, so it uses no Node API. */
export * from './calls';
export * from './errors';
export * from './limits';
