import type { Settings } from "../settings";
import { renderPage, type Page } from "./frame";
import { html } from "./html";

/** The policy and the steps for deletion that the app stores ask for. Keep it true to docs/privacy.md. */
export function privacyPage({ contactEmail }: Pick<Settings, "contactEmail">): Page {
  const mailto = `mailto:${contactEmail.split("@").map(encodeURIComponent).join("@")}`;
  return renderPage({
    title: "Privacy",
    subtitle: "What Evermet keeps, who can read it, and how to delete it.",
    main: html`
      <section>
        <h2>Who can read it</h2>
        <ul>
          <li>
            <strong>The operator of this server can read everything that it keeps</strong>, your
            notes and switched-off details included. Evermet has no end-to-end encryption.
          </li>
          <li>No other user can read your book or search for you.</li>
          <li>
            A user who has one of your codes, or its link, gets your card's name, a random account
            number, and the details that are switched on for that code, for as long as it works.
            Someone you send your card back to gets the same, once.
          </li>
          <li>
            A code for any camera and a contact file hold those details themselves, so they can't be
            taken back.
          </li>
          <li>The operator's mail provider sees your address and your sign-in codes.</li>
          <li>
            The app has no advertising or analytics of its own. On Android, codes are read on the
            phone by Google's ML Kit, under Google's terms.
          </li>
        </ul>
      </section>
      <section>
        <h2>What the server keeps</h2>
        <ul>
          <li>Your email address, and when you signed up.</li>
          <li>
            The people in your book, with all that you wrote about them. From your phone's contacts
            or a file, only those that you tick. An entry also remembers the card that it last
            received, and fingerprints of what was imported, until you delete that person.
          </li>
          <li>Your card, your codes with their names and switches, and your reminder settings.</li>
          <li>
            A card that you send back, until it is answered. Who sent one to whom, when, and the
            answer stay until either account is deleted.
          </li>
          <li>
            What signing in needs: a record of each sign-in, your passkeys' public keys and when
            they were added and last used, and, for a day, when you asked for sign-in codes.
          </li>
        </ul>
        <p>
          Photos, camera pictures and contact files are never uploaded. The server's log holds no
          email address, IP address or book content, and these pages set no cookies.
        </p>
      </section>
      <section id="delete">
        <h2>Delete your account</h2>
        <p>
          In the app, open the menu, then <strong>Account</strong>, then
          <strong>Delete account and data</strong>. Your book, card and codes, and the cards that
          you sent back, leave the server at once. Each phone that is signed in erases its copy when
          it next connects. To keep a copy, use <strong>Export</strong> first.
        </p>
        <p>If you can't use the app, write to the operator from your account's address.</p>
        <p>
          What stays: your entry in the books of people who saved your card, a book that a phone
          kept when you signed out there, your phones' own backups, the operator's backups, and a
          marker for each sign-in, tied to nobody, that tells its phone of the deletion.
        </p>
      </section>
      <section>
        <h2>The operator</h2>
        <p class="muted">For any question or request about your data, write to:</p>
        <a class="button secondary" href="${mailto}">${contactEmail}</a>
      </section>
    `,
  });
}
