import { CheckInsScreen } from './CheckInsScreen';

export const checkInRoutes = { tabbed: { CheckIns: CheckInsScreen }, fullScreen: {} };
