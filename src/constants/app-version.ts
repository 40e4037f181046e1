import { version } from '../../package.json';

/** app.config.js reads the same field, so this equals the version in the stores. */
export const APP_VERSION: string = version;
