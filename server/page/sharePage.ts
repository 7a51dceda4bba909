import escapeHtml from 'escape-html';

import { FIELD_LABELS, formatField, holderName } from '@/features/documents/headless';
import {
  SHAREABLE_FIELDS,
  type ShareableField,
  type SharedFields,
} from '@/features/sharing/contract';
import { timeLeft } from '@/features/sharing/utils/timeLeft';
import { formatDate } from '@/lib/dates';

import { layout, seal } from './layout';
import type { Share } from '../shares/store';

// A browser that translates the page must leave these as the document has them.
const VERBATIM_FIELDS: ShareableField[] = ['number', 'surname', 'givenNames'];

function readableValues(fields: SharedFields): Map<ShareableField, string> {
  const values = new Map<ShareableField, string>();
  for (const field of SHAREABLE_FIELDS) {
    const text = fields[field]?.trim();
    if (text) values.set(field, formatField(field, text));
  }
  return values;
}

function summary(values: Map<ShareableField, string>): string {
  const name = holderName({
    givenNames: values.get('givenNames') ?? '',
    surname: values.get('surname') ?? '',
  });
  const kind = [values.get('type'), values.get('issuingCountry')].filter(Boolean).join(' · ');
  return `<div class="summary">
<p class="quiet">Shared with you for an emergency</p>
<h1>${name ? `<bdi translate="no">${escapeHtml(name)}</bdi>` : 'Document details'}</h1>
${kind && `<p>${escapeHtml(kind)}</p>`}
</div>`;
}

function row([field, value]: [ShareableField, string]): string {
  const translate = VERBATIM_FIELDS.includes(field) ? 'no' : 'yes';
  return `<div><dt>${FIELD_LABELS[field]}</dt>
<dd class="${field}" dir="auto" translate="${translate}">${escapeHtml(value)}</dd></div>`;
}

// Without a script the reader's time zone is unknown, so the time left comes first.
function ending(expiresAt: Date, now: Date): string {
  const left = timeLeft(expiresAt, now);
  const [count, unit] = left.toUpperCase().split(' ');
  const middle = `<text x="60" y="71" font-size="30">${count}</text>`;
  const instant = expiresAt.toISOString();
  const [date, time] = instant.split('T');
  return `<div class="ending">
${seal({ top: 'LINK OPEN', bottom: unit, middle })}
<div>
<h2 class="on-screen">This link ends in <span>${left}</span></h2>
<p>Shared until <time datetime="${instant}">${formatDate(date)}, ${time.slice(0, 5)} UTC</time></p>
</div>
</div>`;
}

export function sharePage({ fields, expiresAt }: Share, now: Date): string {
  const values = readableValues(fields);
  return layout(`<main>
${summary(values)}
<dl>${[...values].map(row).join('\n')}</dl>
${ending(expiresAt, now)}
</main>
<footer><p class="quiet"><span class="on-screen">Print this page to keep it.</span>
These details come from the sender’s wallet. Stampfold has not checked them, and this page is not proof of identity.</p></footer>`);
}
