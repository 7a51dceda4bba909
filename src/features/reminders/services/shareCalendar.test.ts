import { storeDocument, storeProfile } from '@test/builders';
import { createTestServices, type TestServices } from '@test/services';

import { shareCalendar } from './shareCalendar';
import { changeOffsets } from './timingStorage';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ pro: true });
});

async function share(documentId: string | null = null) {
  await shareCalendar(services, documentId);
  const [{ uri }] = services.system.sharedFiles.slice(-1);
  return new TextDecoder().decode(await services.tempFiles.read(uri));
}

it('writes an all-day event with an alarm at 09:00, 90 days before, and nothing private', async () => {
  const createdAt = '2027-01-07T12:00:00.000Z';
  await storeDocument(services, { id: 'passport', expiryDate: '2027-04-30', createdAt });
  await changeOffsets(services, null, () => [90]);
  services.clock.set(new Date(createdAt));

  expect((await share()).split('\r\n')).toEqual([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Stampfold//Expiry dates//EN',
    'BEGIN:VEVENT',
    'UID:stampfold-expiry-passport',
    'SEQUENCE:0',
    'DTSTAMP:20270107T120000Z',
    'DTSTART;VALUE=DATE:20270430',
    'DTEND;VALUE=DATE:20270501',
    'SUMMARY:Your passport (Canada) expires',
    'TRANSP:TRANSPARENT',
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    'DESCRIPTION:Your passport (Canada) expires',
    'TRIGGER:-P89DT15H',
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]);
});

it('gives an alarm for each offset', async () => {
  await storeDocument(services);
  await changeOffsets(services, null, () => [3650, 8, 1]);

  expect((await share()).match(/(?<=TRIGGER:).+/g)).toEqual(['-P3649DT15H', '-P7DT15H', '-PT15H']);
});

it('gives a later copy the same id and a higher sequence', async () => {
  await storeDocument(services, { id: 'passport' });
  services.clock.advance(60_000);

  expect(await share()).toContain('UID:stampfold-expiry-passport\r\nSEQUENCE:60\r\n');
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

  expect((await share()).match(/UID:.+/g)).toEqual(['UID:stampfold-expiry-current']);
});

it('shares one document alone when asked to', async () => {
  await storeDocument(services, { id: 'passport' });
  await storeDocument(services, { id: 'visa' });

  expect((await share('visa')).match(/UID:.+/g)).toEqual(['UID:stampfold-expiry-visa']);
});

it('says so when there is nothing to share', async () => {
  await expect(share()).rejects.toThrow('There is no expiry date to add.');
});
