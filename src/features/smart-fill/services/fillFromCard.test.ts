import { photoOf, type Scene, sceneIn } from '@test/fakes/capture';
import { LICENCE_BACK, LICENCE_FRONT } from '@test/licence';
import { createTestServices, type TestServices } from '@test/services';

import { allowsCloud } from './cloudFill';
import { fillFromCard } from './fillFromCard';
import { readSide } from './readSide';

const FELL_BACK = {
  values: { number: 'A4827315' },
  notice: 'The private cloud wasn’t available, so this card was read on your phone.',
};

let services: TestServices;
let server: jest.SpyInstance;

function answer(fields: object, changes = {}) {
  const rest = { confidence: 1, unsureFields: [], failedFields: [], extra: {}, mrzRaw: null };
  return Response.json({ fields, ...rest, ...changes });
}

async function fill(...scenes: Scene[]) {
  const sides = scenes.map(async (scene) =>
    readSide(services, await services.tempFiles.write('side.jpg', photoOf(scene))),
  );
  return fillFromCard(services, await Promise.all(sides));
}

beforeEach(async () => {
  services = await createTestServices();
  services.network.apiUrl = 'https://cloud.test';
  server = jest.spyOn(globalThis, 'fetch').mockResolvedValue(answer({}));
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('by default', () => {
  it('sends nothing', async () => {
    await fill(LICENCE_FRONT, LICENCE_BACK);

    expect(server).not.toHaveBeenCalled();
  });

  it('says when a US licence was read without its barcode', async () => {
    const { notice } = await fill(LICENCE_FRONT);

    expect(notice).toMatch(/^These details come from the print/);
  });

  it('keeps the photo, and says so, when nothing could be read', async () => {
    const { values, notice } = await fill({ rows: [] });

    expect(values.images).toHaveLength(1);
    expect(notice).toMatch(/^No details could be read/);
  });

  it('says when the front and the back are of different people', async () => {
    const { notice } = await fill({ rows: ['DLN Z9911002', 'LN OKAFOR', 'FN NINA'] }, LICENCE_BACK);

    expect(notice).toMatch(/^The front and back show different names and numbers\./);
  });

  it('marks the type unsure when the card names none', async () => {
    const { values } = await fill({ rows: [] });

    expect(values).toMatchObject({ type: 'id_card', reviewMarks: { type: 'unsure' } });
  });
});

describe('with the private cloud allowed', () => {
  beforeEach(() => allowsCloud.write(services.secrets, true));

  it('posts both photos as a form', async () => {
    await fill(LICENCE_FRONT, LICENCE_BACK);

    const form = await new Request(...server.mock.calls[0]).formData();
    expect(sceneIn(await form.get('front').arrayBuffer())).toEqual(LICENCE_FRONT);
    expect(sceneIn(await form.get('back').arrayBuffer())).toEqual(LICENCE_BACK);
  });

  it('takes the cloud’s fields and doubts', async () => {
    server.mockResolvedValue(answer({ number: 'FROMCLOUD' }, { unsureFields: ['number'] }));

    const { values } = await fill({ rows: [] });

    expect(values).toMatchObject({ number: 'FROMCLOUD', reviewMarks: { number: 'unsure' } });
  });

  it('keeps a field that only one of the two readings found', async () => {
    server.mockResolvedValue(answer({ issueDate: '2024-06-18' }, { confidence: 0 }));

    const { values } = await fill(LICENCE_FRONT);

    expect(values).toMatchObject({ issueDate: '2024-06-18', expiryDate: '2032-03-24' });
  });

  it('marks a field that the phone and the cloud read differently', async () => {
    server.mockResolvedValue(answer({ expiryDate: '2037-03-24' }));

    const { values } = await fill(LICENCE_FRONT);

    expect(values.reviewMarks).toEqual({ expiryDate: 'unsure' });
  });

  it('lets no reading of the print overrule a barcode', async () => {
    server.mockResolvedValue(answer({ expiryDate: '2037-03-24' }));

    const { values } = await fill(LICENCE_FRONT, LICENCE_BACK);

    expect(values.expiryDate).toBe('2032-03-24');
    expect(values.reviewMarks).toEqual({});
  });

  it('falls back to the phone on a refusal', async () => {
    server.mockResolvedValue(new Response(null, { status: 503 }));

    expect(await fill(LICENCE_FRONT)).toMatchObject(FELL_BACK);
  });

  it('says that a photo gave nothing, even when the cloud refused it', async () => {
    server.mockResolvedValue(new Response(null, { status: 503 }));

    expect((await fill({ rows: [] })).notice).toMatch(/^No details could be read/);
  });

  it('falls back to the phone on an answer that is no result', async () => {
    server.mockResolvedValue(new Response('<h1>Sign in to the hotel’s Wi-Fi</h1>'));

    expect(await fill(LICENCE_FRONT)).toMatchObject(FELL_BACK);
  });

  it('falls back to the phone, with no call, when offline', async () => {
    services.network.goOffline();

    expect(await fill(LICENCE_FRONT)).toMatchObject(FELL_BACK);
    expect(server).not.toHaveBeenCalled();
  });

  it('falls back to the phone after 10 seconds without an answer', async () => {
    jest.useFakeTimers();
    server.mockImplementation(
      (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );
    const onDraft = jest.fn();
    fill(LICENCE_FRONT).then(onDraft);

    await jest.advanceTimersByTimeAsync(9_999);
    expect(onDraft).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onDraft.mock.calls).toMatchObject([[FELL_BACK]]);
  });
});
