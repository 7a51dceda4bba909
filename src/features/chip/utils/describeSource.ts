import { countryName } from '@/lib/countries';

import type { SourceSummary } from '../services/issuerSources';
import { certificateStrings as words } from '../strings/certificates';

/** "Master list from Germany". A collection goes by the name of its file. */
export function sourceTitle({ kind, signer, fileName }: SourceSummary): string {
  if (signer?.country) return words.sourceFrom(words.kinds[kind], countryName(signer.country));
  return fileName ?? words.kinds[kind];
}

/** "621 certificates · 119 countries". */
export function sourceSize({ certificateCounts }: SourceSummary): string {
  const counts = Object.values(certificateCounts);
  const total = counts.reduce((sum, count) => sum + count, 0);
  return `${words.certificateCount(total)} · ${words.countryCount(counts.length)}`;
}

/** The codes of the countries that any of the sources has a certificate for. */
export function coveredCountries(sources: SourceSummary[]): string[] {
  return [...new Set(sources.flatMap(({ certificateCounts }) => Object.keys(certificateCounts)))];
}
