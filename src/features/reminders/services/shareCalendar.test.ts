import { editDocument } from '@/features/documents/headless';
import { storeDocument, storeProfile } from '@test/builders';
import { createTestServices, type TestServices } from '@test/services';

import { shareCalendar } from './shareCalendar';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ pro: true });
});

async function share(documentId: string | null = null) {
  await shareCalendar(services, documentId);
  const [{ uri }] = services.system.sharedFiles.slice(-1);
  return new TextDecoder().decode(await services.tempFiles.read(uri));
}

const documentIdsIn = (file: string) => [...new Set(file.match(/(?<=UID:stampfold-expiry-)\w+/g))];

it('writes a reminder as an event at 09:00 with its own alarm, and nothing private', async () => {
  await storeDocument(services, { id: 'passport', expiryDate: '2027-04-30' });
  services.clock.set(new Date('2027-01-07T12:00Z'));

  const [firstEvent] = (await share()).replaceAll('\r\n ', '').split('END:VEVENT');

  expect(firstEvent.trim().split('\r\n')).toEqual([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Stampfold//Expiry dates//EN',
    'BEGIN:VEVENT',
    'UID:stampfold-expiry-passport-90',
    expect.stringMatching(/^SEQUENCE:\d+$/),
    'DTSTAMP:20270107T120000Z',
    'DTSTART:20270130T090000',
    'DURATION:PT15M',
    'SUMMARY:Maya’s passport (Canada) expires in 90 days',
    String.raw`DESCRIPTION:It expires in 90 days\, on 30 Apr 2027.\n\nFrom Stampfold. Change its dates in the app.\nstampfold-id:passport/2027-04-30/90`,
    'TRANSP:TRANSPARENT',
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    'DESCRIPTION:Maya’s passport (Canada) expires in 90 days',
    'TRIGGER:PT0S',
    'END:VALARM',
  ]);
});

it('warns on every reminder day in a calendar that drops alarms over four weeks early', async () => {
  await storeDocument(services, { expiryDate: '2031-11-09' });

  const days = (await share()).match(/(?<=DTSTART:)\d+/g);

  expect(days).toEqual(['20310513', '20310811', '20311010', '20311102', '20311109']);
});

it('gives a copy made after an edit the same ids and a higher sequence', async () => {
  const { id } = await storeDocument(services);
  const first = await share();
  services.clock.advance(60_000);
  await editDocument(services, id, { expiryDate: '2032-01-01' });

  const second = await share();

  const sequence = (file: string) => Number(/SEQUENCE:(\d+)/.exec(file)[1]);
  expect(second.match(/UID:.+/g)).toEqual(first.match(/UID:.+/g));
  expect(sequence(second)).toBeGreaterThan(sequence(first));
});

it('keeps a name with a calendar’s own punctuation as text', async () => {
  const profile = await storeProfile(services, { name: 'Jo; Jr,\nEND:VEVENT' });
  await storeDocument(services, { profileId: profile.id });

  expect(await share()).toContain('SUMMARY:Jo\\; Jr\\,\\nEND:VEVENT’s passport');
});

it('folds a long name into lines of at most 75 bytes', async () => {
  const profile = await storeProfile(services, { name: '李'.repeat(40) });
  await storeDocument(services, { profileId: profile.id });

  const calendar = await share();

  expect(calendar.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  expect(calendar.replaceAll('\r\n ', '')).toContain(`${profile.name}’s passport (Canada)`);
});

it('leaves out documents that are expired, replaced or have no expiry date', async () => {
  await storeDocument(services, { id: 'current' });
  await storeDocument(services, { expiryDate: '2027-01-06' });
  await storeDocument(services, { replacedById: 'current' });
  await storeDocument(services, { expiryDate: null });

  expect(documentIdsIn(await share())).toEqual(['current']);
});

it('shares one document alone when asked to', async () => {
  await storeDocument(services, { id: 'passport' });
  await storeDocument(services, { id: 'visa' });

  expect(documentIdsIn(await share('visa'))).toEqual(['visa']);
});

it('says so when there is nothing to share', async () => {
  await expect(share()).rejects.toThrow('There is no date ahead to add.');
});
