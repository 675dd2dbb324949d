import type { Permission } from "./system";

export type ContactsAccess = Permission | "limited";

export interface AddressBook {
  access(): Promise<ContactsAccess>;
  requestAccess(): Promise<ContactsAccess>;
}
