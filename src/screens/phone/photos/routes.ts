import { PhotoLibraryScreen } from './PhotoLibraryScreen';

export const photoRoutes = { tabbed: { Photos: PhotoLibraryScreen }, fullScreen: {} };
