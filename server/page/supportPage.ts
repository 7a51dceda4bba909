import { layout } from './layout';

const HEAD = {
  title: 'Support',
  description: 'Help with Stampfold, the private wallet for passports, visas and ID cards.',
};

export function supportPage(contactSection: string): string {
  const content = `<main>
<div class="summary"><h1>${HEAD.title}</h1><p>${HEAD.description}</p></div>
${contactSection}
<section>
<h2>Common questions</h2>
<h3>A document won’t scan</h3>
<p>Lay it flat in even light, with the lines of letters and chevrons inside the frame, and tilt it away from glare. You can also import a photo, or type the details.</p>
<h3>The passport’s chip isn’t found</h3>
<p>Take the phone out of its case, and hold it still against the passport. Try the cover, then the photo page.</p>
<h3>Reminders don’t arrive</h3>
<p>Allow notifications for Stampfold in your phone’s settings. On Android, also turn off “Pause app activity if unused”. Reminders that you add to your calendar outlast the phone.</p>
<h3>I’m moving to a new phone</h3>
<p>Make a backup in Settings, and keep its recovery key. On the new phone, restore the backup with that key.</p>
<h3>I forgot my PIN or recovery key</h3>
<p>We hold neither, so we can’t reset them. With a backup and its recovery key, you can install the app again and restore your wallet.</p>
<h3>I sent a link to the wrong person</h3>
<p>Open the document, choose Share, then Revoke. The link stops as soon as your phone can reach us.</p>
</section>
</main>
<footer><a href="/privacy">Privacy policy</a></footer>`;
  return layout(content, HEAD);
}
