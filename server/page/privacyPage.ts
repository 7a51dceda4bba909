import { layout } from './layout';

const HEAD = {
  title: 'Privacy policy',
  description:
    'Your documents stay on your phone. Stampfold has no account, no adverts and no tracking, and we sell no data.',
};

export function privacyPage(contactSection: string): string {
  const content = `<main>
<div class="summary"><h1>${HEAD.title}</h1><p>${HEAD.description}</p></div>
<section>
<h2>What stays on your phone</h2>
<p>Documents, photos, plans and visits are stored encrypted on your phone. We have no copy and no key.</p>
<p>Scanning, chip reading and search run on the phone. Printed text is read there by Apple’s Vision on iOS, and on Android by Google’s ML Kit, with its usage reporting removed.</p>
<p>The camera and the chip reader are used only when you start them. Your phone checks your face or fingerprint, and Stampfold never sees either.</p>
</section>
<section>
<h2>What reaches us, if you choose</h2>
<h3>Emergency links</h3>
<p>We receive the details that you pick, never a photo, and show them to anyone who has the link. They are stored encrypted, under a key that only the link holds. We erase them when you revoke the link or it ends, after 7 days at most. An encrypted copy can remain for a time in our database’s logs and backups.</p>
<p>While you have a link, the app asks us how long it has left.</p>
<h3>Private cloud smart fill</h3>
<p>This is off until you turn it on. We then read the photos of a card that you give it, send back the details, and keep neither.</p>
<h3>With either</h3>
<p>The app sends a random code that it made itself, so that only you can revoke your links. For each link we keep a one-way hash of that code and of the link, so that an ended link can never open again. Your network address is held in memory to limit abuse, and is not logged.</p>
</section>
<section>
<h2>What goes elsewhere, if you choose</h2>
<h3>Calendar, voice and watch</h3>
<p>These are off until you turn them on. They get a first or profile name, a kind of document, a country and dates: never a number, a date of birth or a photo. Whoever provides your calendar or voice assistant can read those.</p>
<h3>Backups and exports</h3>
<p>They go where you send them. A backup is encrypted with your recovery key. A spreadsheet, a calendar file or a picture of a card is not encrypted. Your phone’s own backup or transfer may carry the wallet too, still encrypted.</p>
</section>
<section>
<h2>Deleting your data</h2>
<p>Delete a document in the app, and its links are revoked as soon as the phone can reach us. Removing the app removes the wallet from the phone, and any links left end by themselves.</p>
</section>
${contactSection}
</main>
<footer><a href="/support">Support</a></footer>`;
  return layout(content, HEAD);
}
