import { BulkContactsScreen } from './BulkContactsScreen';
import { ContactsScreen } from './ContactsScreen';

export const contactRoutes = {
  tabbed: { Contacts: ContactsScreen },
  fullScreen: { BulkContacts: BulkContactsScreen },
};
