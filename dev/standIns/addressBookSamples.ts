import type { Contact } from "@/types/addressBook";

type Details = Omit<Contact, "id">;

/** Each way to reach them is a mobile number or an email address. */
function named(givenName: string, familyName: string, ...ways: string[]): Details {
  return {
    fullName: `${givenName} ${familyName}`.trim(),
    givenName,
    familyName,
    phones: ways.filter((way) => !way.includes("@")).map((number) => ({ label: "mobile", number })),
    emails: ways.filter((way) => way.includes("@")).map((address) => ({ label: "home", address })),
  };
}

const DIAZ_LANDLINE = [{ label: "home", number: "(718) 555-0140" }];

// As untidy as a real address book. Everyone is made up, with numbers kept for fiction.
const SAMPLES: Details[] = [
  {
    ...named("Aiko", "Tanaka", "+1 212 555 0117", "aiko.tanaka@example.com"),
    birthday: { day: 14, month: 3, year: 1991 },
    addresses: [{ label: "home", street: "48 Linden Street", city: "Brooklyn", region: "NY" }],
  },
  {
    ...named("Ana", "Ruiz", "ana@example.com"),
    birthday: { day: 9, month: 5, year: 1604 },
    urlAddresses: [{ label: "homepage", url: "https://www.instagram.com/ana.ruiz/?hl=en" }],
  },
  { company: "Andy’s Garage", phones: [{ label: "main", number: "+1 212 555 0164" }] },
  { ...named("Anneke", "de Vries", "anneke@example.org"), addresses: [{ city: "Utrecht" }] },
  named("Arjun (work)", "", "(646) 555-0171"),
  {
    ...named("Arjun", "Nair", "+1 646-555-0171", "arjun.nair@example.com"),
    company: "Fieldstone Labs",
    jobTitle: "Hydrologist",
  },
  { ...named("Aunt Rosa", "", "+1 305 555 0148"), birthday: { day: 29, month: 2 } },
  named("Ayşe", "Demir", "+1 646 555 0109"),
  named("Basil", "Wright", "basil@example.com"),
  { ...named("Beatriz", "Carvalho", "(617) 555-0183"), nickname: "Bia" },
  named("Björn", "Lindqvist", "+46 70 174 06 12", "bjorn.lindqvist@example.net"),
  {
    ...named("Camille", "Moreau", "+33 6 39 98 41 27"),
    socialProfiles: [{ service: "Twitter", username: "camille_draws" }],
  },
  named("Chidi", "Nwosu", "(404) 555-0126", "+1 404-555-0126"),
  { nickname: "Coach Dee", phones: [{ label: "mobile", number: "(503) 555-0191" }] },
  { ...named("Dana", "Whitfield", "(312) 555-0155"), emails: [{ label: "work", address: "n/a" }] },
  { ...named("Elena", "Petrova", "(206) 555-0178"), prefix: "Dr", company: "Lakeside Clinic" },
  named("Éric", "Gagnon", "+1 514 555 0136"),
  named("Fatima", "Al-Sayed", "fatima.alsayed@example.org"),
  named("Gareth", "Llewellyn", "+44 20 7946 0958"),
  {
    ...named("Grace", "Mbeki", "(202) 555-0162"),
    dates: [
      { label: "birthday", date: { day: 2, month: 1, year: 1986 } },
      { label: "anniversary", date: { day: 18, month: 6, year: 2016 } },
    ],
    relations: [{ label: "spouse", name: "Thabo" }],
  },
  { company: "Harbor Dental", phones: [{ label: "companyMain", number: "+1 415 555 0102 x204" }] },
  named("Hoa", "Nguyễn", "(408) 555-0144"),
  named("Imogen", "Featherstonehaugh-Cholmondeley", "imogen.featherstonehaugh@example.org"),
  named("Jamal", "Haddad", "(313) 555-0119"),
  { ...named("Jo", "Diaz"), phones: DIAZ_LANDLINE },
  { ...named("Kofi", "Mensah", "(917) 555-0123"), note: "Plays bass.\nStill has my tent." },
  named("Leilani", "Kealoha", "(808) 555-0167"),
  named("Łukasz", "Kowalczyk", "lukasz.kowalczyk@example.net"),
  named("María José", "de la Cruz", "(786) 555-0114"),
  {
    ...named("Mary", "Watson", "mj.watson@example.com"),
    middleName: "Jane",
    company: "Acme",
    jobTitle: "Editor",
  },
  named("Mike plumber", "", "347.555.0188"),
  named("Niamh", "O’Sullivan", "(857) 555-0139"),
  named("", "Okafor", "(832) 555-0175"),
  { ...named("Pat", "Diaz"), phones: DIAZ_LANDLINE },
  {
    ...named("Priya", "Raghunathan", "(650) 555-0152"),
    urlAddresses: [
      { label: "work", url: "linkedin.com/in/priya-raghunathan-example" },
      { label: "blog", url: "https://example.org/priya" },
    ],
  },
  { ...named("Robert", "Ellison", "(615) 555-0107"), suffix: "Jr." },
  { ...named("Sam", "Lee", "(415) 555-0181"), company: "Northwind Cycles" },
  named("Sam", "Lee", "(213) 555-0196"),
  named("Søren", "Vestergaard", "soren.vestergaard@example.com"),
  named("Tomás", "Herrera", "(512) 555-0133"),
  { company: "Voicemail", phones: [{ label: "other", number: "*86" }] },
  named("Wanjiru", "Kamau", "(240) 555-0158", "wanjiru@example.org"),
  named("Yosef", "Ben-David", "(323) 555-0121"),
  named("Zoe", "Papadakis", "(773) 555-0149"),
  named("Оксана", "Шевченко", "oksana.shevchenko@example.net"),
  named("ليلى", "منصور", "(703) 555-0185"),
  named("अनिल", "शर्मा", "anil.sharma@example.com"),
  { ...named("민준", "김", "(714) 555-0111"), fullName: "김민준" },
  { ...named("娜", "李", "(626) 555-0173"), fullName: "李娜" },
  named("", "", "(929) 555-0199"),
];

export const SAMPLE_CONTACTS: Contact[] = SAMPLES.map((details, index) => ({
  id: `sample-${index + 1}`,
  ...details,
}));
