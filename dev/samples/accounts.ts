import type { CardValues, ShareField } from "@/protocol/card";
import type { HandlePlatform } from "@/protocol/handle";
import type { PersonFields } from "@/protocol/person";
import { birthdayFields, splitName } from "@/utils/people/fields";

type Details = Partial<PersonFields>;

interface SampleAccount {
  email: string;
  card: CardValues;
  shared: ShareField[];
  people: Details[];
}

const mobile = (number: string): Details => ({ phones: [{ label: "Mobile", number }] });
const email = (address: string): Details => ({ emails: [{ label: "Personal", address }] });
const on = (platform: HandlePlatform, username: string): Details => ({
  handles: [{ platform, username }],
});
const born = (day: number, month: number, year?: number): Details =>
  birthdayFields({ day, month, year });

/** So that a new book shows a birthday coming up, whenever it is made. */
function birthdayIn(days: number): Details {
  const date = new Date();
  date.setDate(date.getDate() + days);
  return born(date.getDate(), date.getMonth() + 1);
}

function met(name: string, metDate: string, howMet: string, ...details: Details[]): Details {
  return Object.assign(splitName(name), { metDate, howMet }, ...details);
}

const climbing: Details = { tags: ["Climbing"] };
const music: Details = { tags: ["Music"] };
const neighbours: Details = { tags: ["Neighbours"] };
const travel: Details = { tags: ["Travel"] };
const university: Details = { tags: ["University"] };
const work: Details = { tags: ["Work"] };

// prettier-ignore
const MAYAS_BOOK = [
  met("Ana Ruiz", "2024-03-09", "Met at a climbing gym", climbing, mobile("+14155550101"), email("ana.ruiz@example.com"), on("instagram", "ana.ruiz"), birthdayIn(2),
    { city: "Lisbon", metPlace: "Vertigo, Marvila", notes: "Belays left-handed. Wants to do Sagres in the spring." }),
  met("Álvaro Peña", "2023-08-17", "Shared a table on the night train to Madrid", travel, on("x", "alvaropena"), { city: "Madrid" }),
  met("Aisha Rahman", "2021-09-06", "My first manager at the studio", work, email("aisha@example.com"), on("linkedin", "aisha-rahman"), born(22, 7, 1984)),
  met("Ben Carter", "2015-09-21", "Next door in halls, first year", university, mobile("+12025550143"), born(3, 11, 1996), { city: "Leeds" }),
  met("Beatriz Costa", "2025-01-12", "Upstairs neighbour, took in my parcels", neighbours, mobile("+14155550118"), birthdayIn(6), { notes: "Has our spare key. Her dog is Pipoca." }),
  met("Chloé Martin", "2024-06-22", "Priya's wedding, the table by the band", on("instagram", "chloe.mrtn"), { city: "Lyon" }),
  met("Daniel Kim", "2025-05-14", "Asked the good question after my talk", work, email("daniel.kim@example.com"), { metPlace: "Design Week, Porto" }),
  met("Éric Dubois", "2022-10-02", "Lent me a rope in Fontainebleau", climbing, mobile("+13125550166"), born(29, 2, 1992)),
  met("Grace Adeyemi", "2012-07-28", "Mum's oldest friend's daughter", mobile("+16175550109"), born(9, 5), { city: "Lagos" }),
  met("Hana Sato", "2023-04-03", "Ran the pottery class in Kyoto", travel, on("instagram", "hana.makes"), { city: "Kyoto" }),
  met("Kofi Mensah", "2024-11-16", "Saturday run club, always at the front", mobile("+12125550187"), on("snapchat", "kofi-runs")),
  met("Łukasz Nowak", "2022-02-08", "Built the booking app with us", work, email("lukasz@example.com"), { city: "Kraków" }),
  met("Priya Nair", "2015-10-05", "Lab partner who saved my degree", university, mobile("+14155550174"), born(18, 9, 1997), { notes: "Married to Tom. No coriander, ever." }),
  met("Sam Keller", "2025-09-27", "Queue for the late show at the film festival", on("x", "sam_k")),
  met("Søren Holm", "2023-07-11", "Hut warden on the walk across Lofoten", travel, email("soren@example.com")),
  met("Zoe Walker", "2025-03-01", "Sold me her bike and threw in the lock", neighbours, mobile("+15035550122")),
];

// prettier-ignore
const LEOS_BOOK = [
  met("Amara Diallo", "2023-02-18", "Sang with us at the open mic", music, mobile("+13125550111"), on("tiktok", "amara.sings"), birthdayIn(4)),
  met("Carlos Vega", "2019-08-26", "Started the same day at the roastery", work, mobile("+13125550135"), born(12, 6, 1990), { city: "Chicago" }),
  met("Elena Petrova", "2024-05-30", "Swapped seats on the flight to Sofia", travel, email("elena@example.com"), { city: "Sofia" }),
  met("Finn O'Brien", "2021-11-13", "Stood in on drums with an hour's notice", music, mobile("+17735550148"), on("instagram", "finn.drums"), { notes: "Has a van. Free most Thursdays." }),
  met("Imani Brooks", "2011-09-01", "Campus radio, the Sunday night slot", university, on("facebook", "imani.brooks"), born(2, 12, 1992)),
  met("Jun Park", "2025-04-26", "Judged my round at the barista contest", work, email("jun@example.com"), on("linkedin", "jun-park"), { metPlace: "Houston" }),
  met("Marta Silva", "2022-06-04", "Has the garden plot next to mine", neighbours, mobile("+17735550193")),
  met("Noah Fischer", "2024-09-14", "Fixed my amp and refused to be paid", music, mobile("+13125550159")),
  met("Yusuf Demir", "2023-10-21", "Beat me at backgammon on the ferry", travel, on("instagram", "yusuf.demir"), { city: "Istanbul" }),
];

/** Two made-up people who have not met yet. */
export const SAMPLE_ACCOUNTS: [SampleAccount, SampleAccount] = [
  {
    email: "maya@example.com",
    card: {
      displayName: "Maya Okafor",
      phone: "+14155550132",
      city: "Lisbon",
      birthday: { day: 14, month: 3 },
      "handle:instagram": { username: "maya.climbs" },
      "handle:linkedin": { username: "maya-okafor" },
    },
    shared: ["email", "city", "handle:instagram"],
    people: MAYAS_BOOK,
  },
  {
    email: "leo@example.com",
    card: {
      displayName: "Leo Marchetti",
      phone: "+13125550177",
      city: "Chicago",
      birthday: { day: 8, month: 10, year: 1992 },
      "handle:x": { username: "leo_brews" },
    },
    shared: ["phone", "birthday", "handle:x"],
    people: LEOS_BOOK,
  },
];
