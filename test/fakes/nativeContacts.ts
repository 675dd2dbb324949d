/**
 * The native half of expo-contacts 57, as its Swift and Kotlin sources behave. The package's own
 * JavaScript runs on top of it.
 */

type Platform = "ios" | "android";

interface StoredContact {
  id: string;
  givenName?: string;
  /** Dates as the phone holds them: "1990-05-09", "--05-09", or on Android any text. */
  events?: { label: string; text: string | null }[];
  [field: string]: unknown;
}

const words = (text: string) => text.trim().split(/\s+/);

const SHARED_FIELDS = words(`
  fullName givenName middleName familyName prefix suffix phoneticGivenName phoneticMiddleName
  phoneticFamilyName company department jobTitle phoneticCompanyName note image thumbnail emails
  phones addresses dates relations urlAddresses`);
const IGNORED_BY_ANDROID = words("maidenName nickname imAddresses socialProfiles");
const IGNORED_BY_IOS = words("isFavourite extraNames");
const UNKNOWN_TO_ANDROID = words("birthday nonGregorianBirthday");
const LISTS = words(
  "emails phones addresses relations urlAddresses extraNames imAddresses socialProfiles",
);
const SORT_ORDERS = {
  ios: words("givenName familyName none useDefault"),
  android: words("givenName familyName none userDefault"),
};
const IOS_UNDEFINED_YEAR = 2 ** 63;
const ANDROID_SQL_VARIABLES = 999;

function readDate(text: string | null, missingYear: number | null) {
  if (text === null) return null;
  const [, year, month, day] = /^(?:-|(\d{4}))-(\d\d)-(\d\d)$/.exec(text) ?? [];
  if (!day) throw new Error(`Invalid date format. Expected '--MM-DD' or 'YYYY-MM-DD'`);
  return { year: year ? Number(year) : missingYear, month: Number(month), day: Number(day) };
}

export function createNativeContacts(platform: Platform) {
  const isIos = platform === "ios";
  const phone = {
    contacts: [] as StoredContact[],
    status: "undetermined",
    /** What the user will answer at the prompt. */
    answer: "granted",
    /** Under limited access: the ids that the app sees, and those that the picker will add. */
    sharedIds: [] as string[],
    pickerIds: [] as string[],
  };

  function permission() {
    const granted = phone.status === "granted" || phone.status === "limited";
    const scope = phone.status === "limited" ? "limited" : granted ? "all" : "none";
    return {
      status: granted ? "granted" : phone.status,
      granted,
      canAskAgain: !isIos || phone.status !== "denied",
      expires: "never",
      ...(isIos && { accessPrivileges: scope }),
    };
  }

  function readable() {
    if (!permission().granted) throw new Error("Missing contacts permission");
    return phone.contacts.filter(
      ({ id }) => phone.status !== "limited" || phone.sharedIds.includes(id),
    );
  }

  function readField(contact: StoredContact, field: string) {
    const events = contact.events ?? [];
    if (field === "birthday") {
      return readDate(events.find(({ label }) => label === "birthday")?.text ?? null, null);
    }
    if (field === "dates") {
      return events
        .filter(({ label }) => !isIos || label !== "birthday")
        .map(({ label, text }) => ({
          label,
          date: readDate(text, isIos ? IOS_UNDEFINED_YEAR : null),
        }));
    }
    if ((isIos ? IGNORED_BY_IOS : IGNORED_BY_ANDROID).includes(field)) return undefined;
    if (isIos && field === "note") return null;
    return contact[field] ?? (LISTS.includes(field) ? [] : isIos ? "" : null);
  }

  class Contact {
    id: string;

    constructor(id: string) {
      this.id = id;
    }

    async getDates() {
      const contact = readable().find(({ id }) => id === this.id);
      if (!contact && isIos) throw new Error("Contact not found");
      return contact ? readField(contact, "dates") : [];
    }

    static async getAllDetails(
      fields: string[],
      { offset = 0, limit = Infinity, sortOrder = "none" } = {},
    ) {
      const known = [SHARED_FIELDS, IGNORED_BY_ANDROID, IGNORED_BY_IOS].flat();
      if (isIos) known.push(...UNKNOWN_TO_ANDROID);
      const unknown = fields.find((field) => !known.includes(field));
      if (unknown) throw new Error(`'${unknown}' is not present in ContactField enum`);
      if (!SORT_ORDERS[platform].includes(sortOrder)) {
        throw new Error(`'${sortOrder}' is not present in SortOrder enum`);
      }
      const all = readable();
      if (sortOrder === "givenName") {
        all.sort((left, right) => (left.givenName ?? "").localeCompare(right.givenName ?? ""));
      }
      const page = all.slice(offset, offset + limit);
      if (!isIos && limit < Infinity && page.length + fields.length > ANDROID_SQL_VARIABLES) {
        throw new Error("too many SQL variables");
      }
      return page.map((contact) => ({
        id: contact.id,
        ...Object.fromEntries(fields.map((field) => [field, readField(contact, field)])),
      }));
    }
  }

  class ContactNext extends Contact {
    static async presentAccessPicker() {
      phone.sharedIds.push(...phone.pickerIds);
      return phone.pickerIds.map((id) => new ContactNext(id));
    }
  }

  return {
    phone,
    ...(isIos ? { ContactNext } : { Contact }),
    getPermissionsAsync: async () => permission(),
    requestPermissionsAsync: async () => {
      if (!permission().granted && permission().canAskAgain) phone.status = phone.answer;
      return permission();
    },
  };
}
