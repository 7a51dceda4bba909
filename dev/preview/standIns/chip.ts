import { importIssuerFile } from '@/features/chip/services/issuerSources';
import { documentTable, listDocuments } from '@/features/documents/headless';
import type { Sql } from '@/lib/database';
import type { Services } from '@/lib/services';
import type { ChipTransport } from '@/lib/services/chipTransport';

import { passportOf } from '../../chip/passportOf';
import { CHIP_SCENARIOS } from '../../chip/scenarios';
import { createSimulatedTransport, type SimulatedTransport } from '../../chip/simulatedTransport';
import type { ChipBehaviour } from '../../chip/types';
import type { DevSection } from '../../panel/devSection';

const COMMAND_DELAY_MS = 25;
const LIST_PUBLISHER = 'UTO';

let behaviour: ChipBehaviour = CHIP_SCENARIOS.pace.behaviour;
let transport: SimulatedTransport;

/** The passport on the phone is always the one whose screen is open. */
export function createPreviewChip(sql: Sql): ChipTransport {
  transport = createSimulatedTransport(async () => {
    const [, , documentId] = location.pathname.split('/');
    return passportOf(await documentTable.find(sql, documentId), behaviour);
  }, COMMAND_DELAY_MS);
  return transport;
}

/** A master list with the test issuer of every country in the wallet. */
async function writeTestList({ database }: Services): Promise<Uint8Array> {
  const { testMasterList } = await import('../../chip/issuer/testIssuer');
  const countries = (await listDocuments(database)).map(({ issuingCountry }) => issuingCountry);
  return testMasterList([...new Set([LIST_PUBLISHER, ...countries])]);
}

const scenarioActions = Object.values(CHIP_SCENARIOS).map((scenario) => [
  scenario.label,
  () => void (behaviour = scenario.behaviour),
]);

export const chipSection: DevSection = {
  title: 'Passport chip',
  actions: {
    ...Object.fromEntries(scenarioActions),
    'NFC on': () => transport.setAvailability('ready'),
    'NFC off': () => transport.setAvailability('off'),
    'No NFC': () => transport.setAvailability('missing'),
    async 'Import the test issuer'(services) {
      const { readIssuerFile } = await import('@/features/chip/reader');
      const result = readIssuerFile(await writeTestList(services));
      if (!result.ok) throw new Error(`The test list was refused: ${result.problem}`);
      await importIssuerFile(services, { ...result.file, fileName: 'test.ml' });
    },
    async 'Download the test master list'(services) {
      const uri = await services.tempFiles.write('test.ml', await writeTestList(services));
      await services.system.shareFile(uri, 'application/octet-stream');
    },
  },
};
