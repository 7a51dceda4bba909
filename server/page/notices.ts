import { layout, seal } from './layout';

const CROSS = 'M49 49l22 22M71 49L49 71';
const HOURGLASS = 'M48 44h24M48 76h24M51 44c0 18 18 14 18 32M69 44c0 18-18 14-18 32';

interface Notice {
  stamp: string;
  icon: string;
  title: string;
  advice: string;
}

function noticePage({ stamp, icon, title, advice }: Notice): string {
  const middle = `<path d="${icon}" stroke="currentColor" stroke-width="3" stroke-linecap="round"/>`;
  return layout(`<main class="notice">
${seal({ top: stamp, bottom: 'STAMPFOLD', middle })}
<h1>${title}</h1>
<p>${advice}</p>
</main>`);
}

/** One page for expired, revoked and unknown links, so it tells nobody which links existed. */
export const GONE_PAGE = noticePage({
  stamp: 'LINK ENDED',
  icon: CROSS,
  title: 'No longer available',
  advice: 'This link has ended or was turned off. Ask the person who sent it for a new one.',
});

export const TRY_AGAIN_PAGE = noticePage({
  stamp: 'ONE MOMENT',
  icon: HOURGLASS,
  title: 'Try again shortly',
  advice: 'We can’t open this link right now. Wait a minute, then reload the page.',
});
