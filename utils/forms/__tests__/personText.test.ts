import { personSchema } from "@/protocol/person";

import { blankPerson } from "../../people/fields";
import { personText, personTextSchema } from "../personText";

const NOW = new Date(2027, 2, 10, 12).getTime();

// Each value would be changed or refused if it were typed in.
const STORED = {
  ...blankPerson("import"),
  firstName: "Ana ",
  notes: "  indented\r\n",
  metDate: "2027-03-11",
  birthdayDay: 9,
  birthdayMonth: 5,
  birthdayYear: 95,
  importedContactId: "phone/2",
  tags: ["Smith, Jones & Co"],
  phones: [
    { label: "", number: "+494155550132", original: "(415) 555-0132" },
    { label: "Desk", number: "4155550132" },
  ],
  emails: [{ label: "", address: "a\u200cna@example.com" }],
  handles: [
    { platform: "other", username: "Her blog", url: "https://example.com/ana" },
    { platform: "x", username: "old-style" },
  ],
};

function submit(change, person = STORED, region = "US") {
  const text = personText(person);
  change(text);
  return personTextSchema(person, region, NOW).safeParse(text);
}

test("what the user did not touch comes back exactly as stored", () => {
  const { data } = submit((text) => (text.city = " Porto "));
  expect(data).toEqual({ ...STORED, city: "Porto" });
});

test("a new label leaves the number alone, and a new number drops the old text", () => {
  const relabelled = submit((text) => (text.phones[0].typed.label = "Work"));
  expect(relabelled.data.phones[0]).toEqual({ ...STORED.phones[0], label: "Work" });
  const retyped = submit((text) => (text.phones[0].typed.text = "+1 (415) 555-0132"));
  expect(retyped.data.phones[0]).toEqual({ label: "", number: "+14155550132" });
});

test.each([
  ["+14155550132", "(415) 555-0132", "(415) 555-0133", "GB", "+14155550133"],
  ["+14155550132", "(415) 555-0132", "030 1234567", "DE", "+49301234567"],
  ["+49301234567", "011 49 30 1234567", "011 49 30 1234568", "US", "+49301234568"],
  ["+49301234567", undefined, "(415) 555-0133", "US", "+14155550133"],
])("%s, written %s and changed to %s in %s, is %s", (number, original, typed, region, saved) => {
  const person = { ...STORED, phones: [{ label: "", number, original }] };
  const { data } = submit((text) => (text.phones[0].typed.text = typed), person, region);
  expect(data.phones).toEqual([{ label: "", number: saved, original: typed }]);
});

test("a changed number that fits both its old country and the phone's asks which", () => {
  const { error } = submit((text) => (text.phones[0].typed.text = "(415) 555-0133"));
  expect(error.issues).toMatchObject([
    { message: "Add the country code: this could be +49 4155 550133 or +1 415 555 0133." },
  ]);
});

test("a number, address or handle that is entered twice is refused at its second line", () => {
  const lines = (...texts) => texts.map((text) => ({ typed: { label: "Work", text } }));
  const { error } = submit((text) => {
    text.phones.splice(1, 1, ...lines("+49 4155 550132", "", "+1 212 555 0100", "(212) 555-0100"));
    text.emails = lines("ana@example.com", "Ana@Example.com");
    text.handles.push({ typed: { platform: "other", text: "example.com/ana" } });
  });
  expect(error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`)).toEqual([
    "phones.1.typed: This number is listed above. Change or remove one of the two.",
    "phones.4.typed: This number is listed above. Change or remove one of the two.",
    "emails.1.typed: This address is listed above. Change or remove one of the two.",
    "handles.2.typed: This handle is listed above. Change or remove one of the two.",
  ]);
});

test("a number that was stored twice stops no other edit, and stays twice", () => {
  const phones = ["Home", "Work"].map((label) => ({ label, number: "+14155550132" }));
  const { data } = submit((text) => (text.city = "Porto"), { ...STORED, phones });
  expect(data.phones).toEqual(phones);
});

test.each(["\u200b", " \u200e\u2060 ", "\u3164"])(
  "the invisible name %j is refused, unless it is stored already",
  (name) => {
    const { error } = submit((text) => (text.firstName = name));
    expect(error.issues).toMatchObject([{ message: "Enter a first or last name." }]);
    const { data } = submit((text) => (text.city = "Porto"), { ...STORED, firstName: name });
    expect(personSchema.parse(data)).toMatchObject({ firstName: name, city: "Porto" });
  },
);

test("a suggested how-met line becomes the user's own once it is changed", () => {
  const person = { ...STORED, howMet: "Met on 5 March 2027", howMetSuggested: true };
  expect(submit((text) => (text.city = "Porto"), person).data.howMetSuggested).toBe(true);
  expect(submit((text) => (text.howMet = "Gym"), person).data.howMetSuggested).toBeUndefined();
});

test("emptied lines and dates are removed", () => {
  const { data } = submit((text) => {
    text.phones[0].typed.text = " ";
    text.birthday = text.metDate = { day: "", month: "", year: "" };
  });
  expect(data).toMatchObject({
    phones: [STORED.phones[1]],
    metDate: undefined,
    birthdayDay: undefined,
    birthdayMonth: undefined,
    birthdayYear: undefined,
  });
});

test("tags still in the box are saved, each once", () => {
  const { data } = submit((text) => (text.tags.typing = "Café, café,, work "));
  expect(data.tags).toEqual(["Smith, Jones & Co", "Café", "work"]);
});

test("every error is reported at once, under its own field", () => {
  const { error } = submit((text) => {
    text.firstName = "  ";
    text.notes = "x".repeat(2001);
    text.phones[0].typed.text = text.phones[1].typed.text = "none";
  });
  expect(
    Object.fromEntries(error.issues.map(({ path, message }) => [path.join("."), message])),
  ).toEqual({
    firstName: "Enter a first or last name.",
    notes: "Use 2,000 characters or fewer.",
    "phones.0.typed": "A phone number needs digits.",
    "phones.1.typed": "A phone number needs digits.",
  });
});
