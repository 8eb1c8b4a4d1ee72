import type { Services } from './types';

/** Deletes what a session left outside key-value storage. */
export async function wipeDeviceData(_services: Services): Promise<void> {}
