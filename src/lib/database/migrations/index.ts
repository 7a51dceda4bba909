import type { SqlConnection } from '../database';
import { documents } from './1-documents';
import { trips } from './10-trips';
import { documentFiles } from './11-documentFiles';
import { revisions } from './12-revisions';
import { plans } from './2-plans';
import { reminders } from './3-reminders';
import { visits } from './4-visits';
import { chip } from './5-chip';
import { sharing } from './6-sharing';
import { holders } from './7-holders';
import { issuerSources } from './8-issuerSources';
import { reminderDays } from './9-reminderDays';

/** A script, or a function where SQL alone cannot convert the rows. */
export type Migration = string | ((connection: SqlConnection) => Promise<void>);

/** The database's version is the number of these that have run. A released one never changes. */
export const MIGRATIONS: Migration[] = [
  documents,
  plans,
  reminders,
  visits,
  chip,
  sharing,
  holders,
  issuerSources,
  reminderDays,
  trips,
  documentFiles,
  revisions,
];
