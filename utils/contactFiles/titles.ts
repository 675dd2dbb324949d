import { fold } from "@/utils/text/fold";

import type { ColumnUse } from "./columnUses";

/** What a column's title says of it. The label is that of a phone, an email or an address. */
export interface TitleGuess {
  use: ColumnUse;
  label?: string;
}

const LONGEST_TITLE = 100;

/** Patterns for the whole of a title's key, in English and then German, French, Spanish and such. */
const TITLES: Record<Exclude<ColumnUse, "skip">, string> = {
  fullName:
    "(full|display|contact|guest|your)?names?|person|guest|attendee|who|nom|nombre|nome|naam",
  firstName: "(first|given|fore|f)name|first|vorname|prenom|voornaam",
  middleName: "(middle|additional)names?|weiterevornamen",
  lastName:
    "(last|family|sur|l)name|last|nachname|nomdefamille|apellidos?|cognome|sobrenome|achternaam",
  prefix: "(name)?prefix|salutation|anrede",
  suffix: "(name)?suffix",
  nickname: "nickname|spitzname",
  phone:
    "((tele)?phones?|tel|mobile?|cell|whatsapp)(phone)?(numbers?|no)?|contact(phone|number|no)|fax(number)?|pager(number)?|(mobil)?telefon[eo]?(nummer)?|handy|portable|movil|cell?ulare?",
  email: "e?mails?(address(es)?|adresse)?|courriel|correo(electronico)?",
  birthday:
    "birth(day|date)s?|dateofbirth|dob|bday|born|geburts(tag|datum)|datedenaissance|cumpleanos|fechadenacimiento",
  birthMonth: "birthmonth|monthofbirth",
  birthYear: "birthyear|yearofbirth",
  date: "anniversary|jahrestag",
  howMet: "how(did)?(we|i|you)?mee?t|howiknowthem",
  metDate: "met(date|on)|datemet|firstmet|when(did)?(we|i|you)?mee?t|connectedon",
  metPlace: "met(place|at|in)|placemet|where(did)?(we|i|you)?mee?t",
  tags: "tags?|labels|groups?|groupmembership|categor(y|ies|ias)|kategorien",
  notes: "notes?|comments?|remarks?|notiz(en)?|notas",
  company: "(company|organi[sz]ation)(name)?|employer|firma|societe|empresa",
  jobTitle: "(job|organization)?title|job|position|role|occupation",
  address: "address(line)?|adresse|direccion",
  street: "street(address)?|(address)?pobox|extendedaddress|strasse",
  city: "city|town|livesin|ort|stadt|wohnort|ville|ciudad|citta|cidade",
  region: "state|region|province|county",
  postcode: "(post(al)?|zip)code|zip|plz",
  country: "country(region)?|land|pays|pais",
  link: "(profile)?(url|link)s?|web(site|page)?|homepage|handles",
  instagram: "(instagram|insta|ig)ACCOUNT",
  snapchat: "(snapchat|snap)ACCOUNT",
  x: "(x|twitter|xtwitter|twitterx)ACCOUNT",
  tiktok: "tiktokACCOUNT",
  linkedin: "linkedinACCOUNT",
  facebook: "(facebook|fb)ACCOUNT",
};
const PATTERNS = (Object.keys(TITLES) as (keyof typeof TITLES)[]).map((use) => {
  const source = TITLES[use].replace("ACCOUNT", "(handle|username|name|profile)?(url|link)?");
  return { use, pattern: new RegExp(`^(?:${source})$`) };
});

const QUALIFIER =
  /^(?:home|work|business|office|personal|private|other|primary|secondary|car|companymain)|(?:home|work|business|privat|geschaftlich)$/;
const LABELS: [RegExp, string][] = [
  [/homefax/, "faxHome"],
  [/(?:business|work)fax/, "faxWork"],
  [/fax/, "fax"],
  [/pager/, "pager"],
  [/mobil|cel|handy|portable|movil|whatsapp/, "mobile"],
  [/home|privat/, "home"],
  [/work|business|office|company|geschaftlich/, "work"],
  [/other/, "other"],
];

/** A title without its case, accents, numbering and punctuation: "E-mail 2" gives "email". */
export function titleKey(title: string): string {
  return title.length > LONGEST_TITLE ? "" : fold(title).replace(/\P{L}/gu, "");
}

function columnUseOf(key: string): ColumnUse | undefined {
  return key ? PATTERNS.find(({ pattern }) => pattern.test(key))?.use : undefined;
}

export function guessFromTitle(title: string): TitleGuess | undefined {
  const key = titleKey(title);
  const use =
    columnUseOf(key) ??
    columnUseOf(key.replace(QUALIFIER, "")) ??
    columnUseOf(titleKey(title.split("(", 1).join()));
  return use && { use, label: LABELS.find(([pattern]) => pattern.test(key))?.[1] };
}
