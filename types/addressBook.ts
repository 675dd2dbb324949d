import type { Handle } from "@/protocol/handle";

import type { Permission } from "./system";

/** "limited" is iOS showing the app only the contacts that the user chose for it. */
export type ContactsAccess = Permission | "limited";

/** A phone leaves out what it lacks, or gives null or empty text for it. */
type Sparse<T> = { [Key in keyof T]?: T[Key] | null };
type Labelled<T> = Sparse<T & { label: string }>;

/** Unchecked: the day may not exist, and the year may be a stand-in for none. */
export interface ContactDate {
  day: number;
  month: number;
  year?: number | null;
}

export type ContactEvent = Labelled<{ date: ContactDate }>;
type ContactAddress = Labelled<
  Record<"street" | "city" | "region" | "postcode" | "country", string>
>;
export type ContactProfile = Labelled<Record<"service" | "username" | "url", string>>;

/** Someone in the address book, a file or a code, in the shape of expo-contacts' `ContactDetails`. */
export type Contact = { id: string } & Sparse<{
  fullName: string;
  prefix: string;
  givenName: string;
  middleName: string;
  familyName: string;
  suffix: string;
  phoneticGivenName: string;
  phoneticMiddleName: string;
  phoneticFamilyName: string;
  nickname: string;
  maidenName: string;
  extraNames: Labelled<{ name: string }>[];
  company: string;
  department: string;
  jobTitle: string;
  note: string;
  birthday: ContactDate;
  dates: ContactEvent[];
  phones: Labelled<{ number: string }>[];
  emails: Labelled<{ address: string }>[];
  addresses: ContactAddress[];
  relations: Labelled<{ name: string }>[];
  urlAddresses: Labelled<{ url: string }>[];
  socialProfiles: ContactProfile[];
  imAddresses: ContactProfile[];
  // Only files and codes give the rest.
  isCompany: boolean;
  /** Valid as they are. */
  handles: Handle[];
  tags: string[];
  howMet: string;
  /** A real day, as YYYY-MM-DD. */
  metDate: string;
  metPlace: string;
}>;

/** The phone's address book, which the app only reads. */
export interface AddressBook {
  access(): Promise<ContactsAccess>;
  requestAccess(): Promise<ContactsAccess>;
  /** Under limited access, lets the user show the app more contacts. */
  chooseMore(): Promise<void>;
  /** In the phone's order of given names. A short page is the last. `dates` may be left out. */
  readPage(offset: number, limit: number): Promise<Contact[]>;
  /** Rejects if the phone holds one of this contact's dates in a form that can't be read. */
  readDates(contact: Contact): Promise<ContactEvent[]>;
}
