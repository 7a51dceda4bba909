import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';

import { sendPage } from './layout';
import { privacyPage } from './privacyPage';
import { supportPage } from './supportPage';

function contactSection(email: string | undefined): string {
  const address = email
    ? `<a href="mailto:${escapeHtml(email)}">${escapeHtml(email)}</a>`
    : '<p>Use the contact on Stampfold’s page in your app store.</p>';
  return `<section>
<h2>Contact</h2>
<p>Never send us a photo of a document, its number or your recovery key.</p>
${address}
</section>`;
}

/** The two pages that the app stores ask for. */
export async function aboutRoutes(
  app: FastifyInstance,
  { supportEmail }: { supportEmail?: string },
): Promise<void> {
  const contact = contactSection(supportEmail);
  app.get('/privacy', (_request, reply) => sendPage(reply, 200, privacyPage(contact)));
  app.get('/support', (_request, reply) => sendPage(reply, 200, supportPage(contact)));
}
