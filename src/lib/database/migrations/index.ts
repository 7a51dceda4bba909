import { documents } from './1-documents';
import { plans } from './2-plans';
import { reminders } from './3-reminders';
import { visits } from './4-visits';
import { chip } from './5-chip';
import { sharing } from './6-sharing';

/** The database's version is the number of these that have run. A released one never changes. */
export const MIGRATIONS: string[] = [documents, plans, reminders, visits, chip, sharing];
