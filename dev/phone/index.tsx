import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import type { Services } from '@/lib/services';
import { openPhoneServices } from '@/phone/openPhoneServices';
import { start } from '@/root/start';

import { billingSection, openDevBilling } from '../panel/billingSection';
import { clockSection, devClock } from '../panel/clockSection';
import { DevPanel } from '../panel/DevPanel';
import { samplesSection } from '../panel/samplesSection';

const SECTIONS = [billingSection, samplesSection, clockSection];

/** `npm run dev` starts the server on the computer that serves this bundle. */
function devApiUrl(): string {
  const [computer] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${computer}:3000`;
}

async function openDevPhoneServices(): Promise<Services> {
  const services = await openPhoneServices();
  return {
    ...services,
    clock: { ...devClock, elapsedMs: services.clock.elapsedMs },
    billing: await openDevBilling(services.database),
    network: { ...services.network, apiUrl: devApiUrl() },
  };
}

function Frame({ children }: { children: ReactNode }): ReactNode {
  return <DevPanel sections={SECTIONS}>{children}</DevPanel>;
}

start(openDevPhoneServices, Frame);
