import { createTestServices } from '@test/services';

import { pickCsvFile } from './csvFiles';
import { readDocumentsCsv } from '../utils/readDocumentsCsv';

describe('picking a file', () => {
  it('refuses one over 5 MB without reading it', async () => {
    const { tempFiles } = await createTestServices();
    await tempFiles.willPick('holiday.mov', new Uint8Array(6_000_000));
    const read = jest.spyOn(tempFiles, 'read');

    await expect(pickCsvFile({ tempFiles }, readDocumentsCsv)).rejects.toThrow('over 5 MB');

    expect(read).not.toHaveBeenCalled();
  });

  it('leaves no plain copy, even of a refused file', async () => {
    const { tempFiles, clock } = await createTestServices();
    await tempFiles.willPick('header.csv', new TextEncoder().encode('type,number,name,country'));

    await expect(pickCsvFile({ tempFiles, clock }, readDocumentsCsv)).rejects.toThrow(
      'nothing under it',
    );

    expect(tempFiles.stored.size).toBe(0);
  });
});
