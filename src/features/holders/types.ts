import type { IsoDate } from '@/lib/dates';
import type { Person } from '@/lib/people';

export interface StoredHolder {
  id: string;
  profileId: string;
  eesFirstDate: IsoDate | null;
}

/** A person, with their details as their main document gives them. */
export interface Holder extends StoredHolder, Person {
  /** What the app calls them: their profile's name, or their first name where they share it. */
  name: string;
  nationality: string;
  sex: 'F' | 'M' | 'X' | null;
}
