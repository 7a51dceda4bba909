import { someAttachments } from '@test/planBuilders';
import { createTestServices, setTier, type TestServices } from '@test/services';

import { sendCopy } from './copies';
import { pickAttachment } from './pickAttachment';
import { MEGABYTE } from '../utils/fileSizes';

const LETTER = new TextEncoder().encode('Your appointment is at 10:30');

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function attach(name: string, bytes: Uint8Array, mime = 'application/pdf') {
  await services.tempFiles.willPick(name, bytes, mime);
  return (await pickAttachment(services, 'file', []))!;
}

describe('a picked file', () => {
  it('is sealed on the disk, with no plain copy left', async () => {
    const { path } = await attach('letter.pdf', LETTER);

    expect(Buffer.from(await services.disk.folder.read(path)).includes('appointment')).toBe(false);
    expect(services.tempFiles.stored.size).toBe(0);
  });

  it('opens in the share sheet with its own name, type and bytes', async () => {
    await sendCopy(services, await attach('letter.pdf', LETTER));

    const [shared] = services.system.sharedFiles;
    expect(shared).toEqual({ uri: expect.stringMatching(/letter\.pdf$/), mime: 'application/pdf' });
    expect(await services.tempFiles.read(shared.uri)).toEqual(LETTER);
  });

  it('says so when its sealed file has gone', async () => {
    const [attachment] = someAttachments(1);

    await expect(sendCopy(services, attachment)).rejects.toThrow('missing or damaged');
  });

  it('leaves no plain copy when the disk is full', async () => {
    services.disk.writesLeft = 0;

    await expect(attach('letter.pdf', LETTER)).rejects.toThrow('disk is full');

    expect(services.tempFiles.stored.size).toBe(0);
  });

  it('is refused when it is empty', async () => {
    await expect(attach('letter.pdf', new Uint8Array())).rejects.toThrow('This file is empty');
  });
});

describe('a file’s size', () => {
  it('may be exactly 10 MB on Free', async () => {
    const { sizeBytes } = await attach('scan.pdf', new Uint8Array(10 * MEGABYTE));

    expect(sizeBytes).toBe(10_485_760);
  });

  it('needs Pro one byte past 10 MB', async () => {
    const attaching = attach('scan.pdf', new Uint8Array(10 * MEGABYTE + 1));

    await expect(attaching).rejects.toMatchObject({ reason: 'attachmentSize' });
  });

  it('may be exactly 50 MB with Pro', async () => {
    await setTier(services, { pro: true });

    const { sizeBytes } = await attach('scan.pdf', new Uint8Array(50 * MEGABYTE));

    expect(sizeBytes).toBe(52_428_800);
  });

  it.each([true, false])('is refused unread past 50 MB (Pro: %s)', async (pro) => {
    await setTier(services, { pro });
    const read = jest.spyOn(services.tempFiles, 'read');

    const attaching = attach('film.mov', new Uint8Array(50 * MEGABYTE + 1));

    await expect(attaching).rejects.toThrow('This file is too large');
    expect(read).not.toHaveBeenCalled();
    expect(services.tempFiles.stored.size).toBe(0);
  });
});

describe('a photo', () => {
  it('is encoded afresh, which drops its GPS tags, with no plain copy left', async () => {
    services.photos.willPick(LETTER);

    await pickAttachment(services, 'photo', []);

    expect(services.photos.edits).toHaveLength(1);
    expect(services.tempFiles.stored.size).toBe(0);
  });

  it('is encoded afresh when it comes through the file picker too', async () => {
    const photo = await attach('IMG_2041.HEIC', LETTER, 'image/heic');

    expect(services.photos.edits).toHaveLength(1);
    expect(photo).toMatchObject({ name: 'IMG_2041.jpg', mime: 'image/jpeg' });
  });

  it('stays wide enough to read when it is a scrolling screenshot', async () => {
    // A picture of 1080 by 7200 pixels. Each copy holds its own width.
    services.photos.edit = async (_, { maxSide }) => {
      const width = Math.round((1080 * maxSide) / 7200);
      const uri = await services.tempFiles.write('edited.jpg', Buffer.from(String(width)));
      return { uri, width, height: maxSide };
    };

    const { path } = await attach('Screenshot.jpg', LETTER, 'image/jpeg');

    expect(Number(Buffer.from(await services.files.read(path)))).toBeGreaterThan(600);
  });

  it('gets a name that no other attachment of the plan has', async () => {
    const other = { ...someAttachments(1)[0], name: 'Photo 1.jpg' };
    services.photos.willPick(LETTER);

    expect(await pickAttachment(services, 'photo', [other])).toMatchObject({ name: 'Photo 2.jpg' });
  });
});

it('asks for Pro before it opens the picker for a plan’s third attachment', async () => {
  const pick = jest.spyOn(services.tempFiles, 'pick');

  const picking = pickAttachment(services, 'file', someAttachments(2), 'planAttachments');

  await expect(picking).rejects.toMatchObject({ reason: 'planAttachments' });
  expect(pick).not.toHaveBeenCalled();
});

it.each(['file', 'photo'] as const)('adds nothing when the %s picker is closed', async (source) => {
  expect(await pickAttachment(services, source, [])).toBeNull();
});
