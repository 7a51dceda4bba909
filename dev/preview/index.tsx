import '@expo/metro-runtime';
import './preview.css';

import type { ReactNode } from 'react';

import { start } from '@/root/start';

import { openPreviewServices } from './openPreviewServices';
import { billingSection } from '../panel/billingSection';
import { clockSection } from '../panel/clockSection';
import { DevPanel } from '../panel/DevPanel';
import { samplesSection } from '../panel/samplesSection';
import { backupFolderSection } from './standIns/backupFolders';
import { calendarsSection } from './standIns/calendars';
import { camerasSection } from './standIns/cameras';
import { chipSection } from './standIns/chip';
import { lockSection } from './standIns/lock';
import { networkSection } from './standIns/network';
import { newPhoneSection } from './standIns/newPhone';
import { notificationsSection } from './standIns/notifications';
import { voiceAndWatchSection } from './standIns/voiceAndWatch';

const SECTIONS = [
  billingSection,
  samplesSection,
  camerasSection,
  chipSection,
  notificationsSection,
  calendarsSection,
  clockSection,
  networkSection,
  lockSection,
  voiceAndWatchSection,
  backupFolderSection,
  newPhoneSection,
];

function Frame({ children }: { children: ReactNode }): ReactNode {
  return <DevPanel sections={SECTIONS}>{children}</DevPanel>;
}

start(openPreviewServices, Frame);
