import { MusicLibraryScreen } from './MusicLibraryScreen';

export const musicRoutes = { tabbed: { Music: MusicLibraryScreen }, fullScreen: {} };
