import {
  eesSummary,
  markVisaFree,
  proposeDocument,
  readTravellers,
  saveStayRule,
  saveVisits,
  SCHENGEN,
  setEesDate,
  type Traveller,
  type VisitInput,
} from '@/features/visits/headless';
import { addDays, type IsoDate } from '@/lib/dates';
import type { Services } from '@/lib/services';

/** The entry is in days from today. A trip of no length is still open. */
type SampleTrip = [country: string, entry: number, days: number | null, note: string, who: string];

const EVERYONE = 'Priya Jonas Maya Theodore';

// prettier-ignore
const TRIPS: SampleTrip[] = [
  ['FRA', -565, 15, 'Marseille', EVERYONE], ['IND', -530, 21, 'Chennai', EVERYONE],
  ['FRA', -430, 9, 'Paris', 'Priya'], ['USA', -402, 5, 'New York', 'Priya'],
  ['AUT', -322, 8, 'Innsbruck', 'Priya Jonas'], ['NLD', -276, 12, 'Amsterdam', 'Priya'],
  ['JPN', -250, 10, 'Kyoto', 'Priya Jonas'], ['CZE', -226, 6, 'Prague', 'Priya'],
  ['GBR', -196, 7, 'London', 'Priya'], ['PRT', -158, 19, 'Lisbon', EVERYONE],
  ['GRC', -104, 10, 'Athens', 'Priya'], ['ITA', -71, 5, 'Rome', 'Priya Jonas'],
  ['CHN', -60, 9, 'Shenzhen', 'Jonas'], ['USA', -45, 6, 'Seattle', 'Priya'],
  ['DEU', -11, null, 'Munich', 'Priya'], ['FRA', 125, 14, 'Paris', 'Priya'],
  ['ESP', 186, 45, 'Mallorca', 'Priya Jonas'], ['IND', 290, 18, 'Diwali', 'Jonas Theodore'],
];

function visitsOf(traveller: Traveller, today: IsoDate): VisitInput[] {
  const [name] = traveller.holder.givenNames.toUpperCase().split(' ');
  return TRIPS.flatMap(([country, entry, days, note, who]) => {
    const entryDate = addDays(today, entry);
    const journey = {
      country,
      entryDate,
      exitDate: days === null ? null : addDays(entryDate, days - 1),
    };
    const document = proposeDocument(traveller, journey, today);
    if (!document || !who.toUpperCase().split(' ').includes(name)) return [];
    return { ...journey, documentId: document.id, allowedUntil: null, note };
  });
}

export async function addSampleVisits(
  services: Services,
  documents: { holderId: string }[],
): Promise<void> {
  const today = services.clock.today();

  async function readFamily(): Promise<Traveller[]> {
    const everyone = await readTravellers(services.database);
    return everyone.filter(({ holder }) =>
      documents.some(({ holderId }) => holderId === holder.id),
    );
  }

  await saveVisits(
    services,
    (await readFamily()).flatMap((traveller) => visitsOf(traveller, today)),
  );

  for (const traveller of await readFamily()) {
    const holderId = traveller.holder.id;
    await setEesDate(services, holderId, eesSummary(traveller, today).suggestedDate);
    if (traveller.nationalities.join() === 'CAN')
      await markVisaFree(services, { holderId, place: SCHENGEN });
    if (traveller.holder.name === 'Jonas')
      await saveStayRule(services, { holderId, place: 'JPN' }, { daysPerVisit: 90 });
  }
}
