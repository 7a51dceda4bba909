import {
  addDocument,
  blankInput,
  type DocumentInput,
  type DocumentType,
  type TravelDocument,
} from '@/features/documents/headless';
import { addProfile, listProfiles, type ProfileInput } from '@/features/profiles/headless';
import { addDays, addYears } from '@/lib/dates';
import type { Services } from '@/lib/services';

type SampleDocument = [
  type: DocumentType,
  country: string,
  number: string,
  daysLeft: number | null,
  yearsValid: number,
  more?: Partial<DocumentInput>,
];

interface SamplePerson {
  /** Null for the wallet's owner. */
  profile: ProfileInput | null;
  holder: Partial<DocumentInput>;
  documents: SampleDocument[];
}

const SCHENGEN = { visaCategory: 'C', entries: 'multiple', isSchengen: true } as const;

// Invented people: four of them, with 25 documents.
// prettier-ignore
const FAMILY: SamplePerson[] = [
  {
    profile: null,
    holder: { givenNames: 'PRIYA', surname: 'RAMAN', nationality: 'IND', birthDate: '1986-03-11', sex: 'F' },
    documents: [
      ['passport', 'IND', 'Z4829175', 1767, 10, { extra: { 'Place of birth': 'Chennai' } }],
      ['visa', 'FRA', '604418273', 412, 3, SCHENGEN],
      ['visa', 'USA', 'R7302946', 2390, 10, { visaCategory: 'B1/B2', entries: 'multiple' }],
      ['visa', 'GBR', '028491637', 655, 5, { visaCategory: 'Visitor', entries: 'multiple' }],
      ['visa', 'JPN', 'EB2957104', 830, 3, { entries: 'multiple' }],
      ['residence_permit', 'CAN', 'PR5520381', 158, 5],
      ['driver_licence', 'CAN', 'R0417-62958-60311', 1158, 5, { extra: { Class: 'G' } }],
      ['id_card', 'IND', 'BQKPR4821M', null, 0],
    ],
  },
  {
    profile: { name: 'Jonas', relation: 'partner' },
    holder: { givenNames: 'Jonas', surname: 'Müller', nationality: 'DEU', birthDate: '1984-09-02', sex: 'M' },
    documents: [
      ['passport', 'DEU', 'C7KT41W92', 2314, 10],
      ['passport', 'CAN', 'HK583920', 960, 10, { nationality: 'CAN' }],
      ['id_card', 'DEU', 'L4XW72NC9', -12, 10],
      ['driver_licence', 'CAN', 'M9241-40788-40902', 603, 5],
      ['visa', 'IND', 'VK7710352', 1240, 5, { visaCategory: 'Entry', entries: 'multiple' }],
      ['visa', 'CHN', 'M3098812', 275, 1, { visaCategory: 'M', entries: 'double' }],
      ['other', 'USA', '980417263', 1490, 5, { title: 'NEXUS card' }],
    ],
  },
  {
    profile: { name: 'Maya', relation: 'child' },
    holder: { givenNames: 'MAYA', surname: 'RAMAN', nationality: 'CAN', birthDate: '2014-11-20', sex: 'F' },
    documents: [
      ['passport', 'CAN', 'AT204817', 100, 5],
      ['visa', 'IND', 'VK7710353', 1240, 5, { visaCategory: 'Entry', entries: 'multiple' }],
      ['id_card', 'CAN', '552-KD38-91024', 1410, 5],
      ['other', 'USA', '980417265', 1490, 5, { title: 'NEXUS card' }],
      ['other', 'CAN', 'K7731902', null, 0, { title: 'Birth certificate' }],
    ],
  },
  {
    profile: { name: 'Theo', relation: 'child' },
    holder: { givenNames: 'THEODORE ANAND', surname: 'RAMAN', nationality: 'CAN', birthDate: '2019-05-06', sex: 'M' },
    documents: [
      ['passport', 'CAN', 'AV918346', 880, 5],
      ['passport', 'DEU', 'C9PX30L57', 1310, 6, { nationality: 'DEU' }],
      ['visa', 'IND', 'VK7710354', 1240, 5, { visaCategory: 'Entry', entries: 'multiple' }],
      ['other', 'USA', '980417266', 1490, 5, { title: 'NEXUS card' }],
      ['other', 'CAN', 'K8804417', null, 0, { title: 'Birth certificate' }],
    ],
  },
];

export async function addSampleFamily(services: Services): Promise<TravelDocument[]> {
  const today = services.clock.today();
  const [owner] = await listProfiles(services.database);
  const profiles = await Promise.all(
    FAMILY.map(({ profile }) => (profile ? addProfile(services, profile) : owner)),
  );

  const inputs = FAMILY.flatMap(({ holder, documents }, index) =>
    documents.map(([type, issuingCountry, number, daysLeft, yearsValid, more]) => {
      const expiryDate = daysLeft === null ? null : addDays(today, daysLeft);
      const issueDate = expiryDate && addYears(expiryDate, -yearsValid);
      const fields = { type, issuingCountry, number, expiryDate, issueDate };
      return { ...blankInput(profiles[index].id), ...holder, ...fields, ...more };
    }),
  );
  return Promise.all(inputs.map((input) => addDocument(services, input)));
}
