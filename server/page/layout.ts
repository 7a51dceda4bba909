import type { FastifyReply } from 'fastify';

import { darkColors, lightColors } from '@/shared/theme/palette';

import { STYLE } from './style';

const LOGO = `<svg width="24" height="24" viewBox="0 0 24 24" fill="none" stroke="currentColor" aria-hidden="true">
<circle cx="12" cy="12" r="11" stroke-width="1.6"/>
<circle cx="12" cy="12" r="7.5" pathLength="24" stroke-dasharray="1.2 .8" stroke-width="1.2"/>
<circle cx="12" cy="12" r="2.5" fill="currentColor"/>
</svg>`;

interface Seal {
  top: string;
  bottom: string;
  /** SVG, drawn around the point (60, 60). */
  middle: string;
}

/** A rubber stamp. It repeats what the text beside it says, so screen readers skip it. */
export function seal({ top, bottom, middle }: Seal): string {
  return `<svg class="seal on-screen" viewBox="0 0 120 120" fill="none" aria-hidden="true">
<circle cx="60" cy="60" r="58" stroke="currentColor" stroke-width="2.5"/>
<circle cx="60" cy="60" r="35" stroke="currentColor" stroke-width="1.2" pathLength="72" stroke-dasharray="1 1"/>
<path id="top" d="M18 60a42 42 0 0 1 84 0"/><path id="bottom" d="M9.5 60a50.5 50.5 0 0 0 101 0"/>
<g font-size="11.5" letter-spacing="2">
<text><textPath href="#top" startOffset="50%">${top}</textPath></text>
<text><textPath href="#bottom" startOffset="50%">${bottom}</textPath></text>
</g>
<g fill="currentColor"><circle cx="14" cy="60" r="1.8"/><circle cx="106" cy="60" r="1.8"/></g>
${middle}
</svg>`;
}

interface Head {
  title: string;
  description: string;
}

// The same for every link, since messengers show it in their previews.
const LINK_HEAD: Head = { title: 'Shared document', description: 'A private link from Stampfold.' };

export function layout(content: string, { title, description }: Head = LINK_HEAD): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<meta name="description" content="${description}">
<meta name="format-detection" content="telephone=no, date=no, address=no">
<meta name="theme-color" content="${lightColors.page}" media="(prefers-color-scheme: light)">
<meta name="theme-color" content="${darkColors.page}" media="(prefers-color-scheme: dark)">
<title>${title} · Stampfold</title>
<style>${STYLE}</style>
</head>
<body>
<header>${LOGO}<span translate="no">Stampfold</span></header>
${content}
</body>
</html>`;
}

export function sendPage(reply: FastifyReply, status: number, page: string): FastifyReply {
  return reply.code(status).type('text/html; charset=utf-8').send(page);
}
