import type { CoreServices } from './core/types';

/** Everything that needs a device. Each entry point builds one and hands it to `App`. */
export type Services = CoreServices;
