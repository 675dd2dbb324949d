import {
  Contact,
  ContactField,
  ContactsSortOrder,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
} from "expo-contacts";
import { Platform } from "react-native";

import type { AddressBook, ContactsAccess } from "@/types/addressBook";

const COMMON_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.PREFIX,
  ContactField.GIVEN_NAME,
  ContactField.MIDDLE_NAME,
  ContactField.FAMILY_NAME,
  ContactField.SUFFIX,
  ContactField.PHONETIC_GIVEN_NAME,
  ContactField.PHONETIC_MIDDLE_NAME,
  ContactField.PHONETIC_FAMILY_NAME,
  ContactField.COMPANY,
  ContactField.DEPARTMENT,
  ContactField.JOB_TITLE,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.ADDRESSES,
  ContactField.RELATIONS,
  ContactField.URL_ADDRESSES,
];

// Notes need an entitlement that Apple grants case by case.
const IOS_FIELDS = [
  ContactField.NICKNAME,
  ContactField.MAIDEN_NAME,
  ContactField.BIRTHDAY,
  ContactField.DATES,
  ContactField.SOCIAL_PROFILES,
  ContactField.IM_ADDRESSES,
];

// Android rejects a request for BIRTHDAY, and one oddly written date would reject its whole page.
const ANDROID_FIELDS = [ContactField.EXTRA_NAMES, ContactField.NOTE];

const IS_ANDROID = Platform.OS === "android";
const FIELDS = [...COMMON_FIELDS, ...(IS_ANDROID ? ANDROID_FIELDS : IOS_FIELDS)];

function accessOf({ status, accessPrivileges }: ContactsPermissionResponse): ContactsAccess {
  return accessPrivileges === "limited" ? "limited" : status;
}

export const addressBook: AddressBook = {
  access: async () => accessOf(await getPermissionsAsync()),
  requestAccess: async () => accessOf(await requestPermissionsAsync()),
  chooseMore: async () => {
    await Contact.presentAccessPicker();
  },
  readPage: (offset, limit) =>
    Contact.getAllDetails(FIELDS, { offset, limit, sortOrder: ContactsSortOrder.GivenName }),
  readDates: async ({ id, dates }) => (IS_ANDROID ? new Contact(id).getDates() : (dates ?? [])),
};
