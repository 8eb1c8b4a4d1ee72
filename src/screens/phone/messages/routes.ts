import { MessageThreadScreen } from './MessageThreadScreen';

export const messageRoutes = { tabbed: {}, fullScreen: { Messages: MessageThreadScreen } };
