import { createHash } from 'node:crypto';

import { darkColors, lightColors } from '@/shared/theme/palette';

const COLOR_NAMES = ['page', 'text', 'textSecondary', 'textQuiet', 'divider', 'expiring'] as const;

function colorVariables(colors: Record<(typeof COLOR_NAMES)[number], string>): string {
  return COLOR_NAMES.map((name) => `--${name}: ${colors[name]};`).join(' ');
}

export const STYLE = `
:root { color-scheme: light dark; ${colorVariables(lightColors)} }
@media screen and (prefers-color-scheme: dark) { :root { ${colorVariables(darkColors)} } }
* { box-sizing: border-box; margin: 0; }
html { background: var(--page); color: var(--text); -webkit-text-size-adjust: 100%; }
body {
  display: flex; flex-direction: column; max-width: 35rem; min-height: 100svh;
  margin: 0 auto; padding: 24px; overflow-wrap: anywhere;
  font: 1rem/1.375 -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}
header { display: flex; align-items: center; gap: 8px; font-weight: 600; }
h1 { font-size: 1.75rem; line-height: 1.29; letter-spacing: -0.01em; }
h2 { font-size: 1.25rem; line-height: 1.3; font-weight: 600; }
p { color: var(--textSecondary); font-size: 0.9375rem; line-height: 1.4; }
.quiet { color: var(--textQuiet); font-size: 0.8125rem; }
.summary { margin: 40px 0 24px; }
.summary h1 { margin: 4px 0; }
dl { display: flex; flex-wrap: wrap; border-top: 1px solid var(--divider); }
dl div {
  flex: auto; min-width: 50%; padding: 16px 16px 16px 0;
  border-bottom: 1px solid var(--divider); break-inside: avoid;
}
dt { margin-bottom: 4px; color: var(--textQuiet); font-size: 0.8125rem; }
dd {
  width: fit-content; font-weight: 600; font-variant-numeric: tabular-nums;
  -webkit-user-select: all; user-select: all;
}
dd.number { font: 600 1.25rem/1.1 ui-monospace, Menlo, Consolas, monospace; letter-spacing: 0.04em; }
.ending { display: flex; align-items: center; gap: 16px; margin-top: 24px; break-inside: avoid; }
.ending p { margin-top: 4px; }
.ending span, .ending time { display: inline-block; }
.seal { flex: none; width: 96px; height: 96px; color: var(--expiring); transform: rotate(-7deg); }
.seal text { fill: currentColor; font-weight: 700; text-anchor: middle; }
.notice { margin: auto 0; padding: 40px 0 104px; text-align: center; }
.notice .seal { width: 136px; height: 136px; color: var(--textQuiet); }
.notice h1 { margin: 24px 0 8px; }
.notice p { max-width: 19rem; margin: 0 auto; text-wrap: balance; }
section { padding: 24px 0; border-top: 1px solid var(--divider); }
section h3 { margin-top: 16px; font-size: 1rem; font-weight: 600; }
section p { margin-top: 8px; }
section h3 + p { margin-top: 4px; }
a { display: inline-block; padding: 12px 0; color: var(--text); font-weight: 600; text-underline-offset: 3px; }
footer { margin-top: auto; padding-top: 40px; }
@page { margin: 20mm; }
@media print {
  :root { color-scheme: light; --page: #fff; }
  body { display: block; min-height: 0; padding: 0; }
  .on-screen { display: none; }
}
`;

/** Lets the content security policy allow this style sheet and no other. */
export const STYLE_SOURCE = `'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`;
