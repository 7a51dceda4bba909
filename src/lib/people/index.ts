export { type HeldDocument, type KnownPeople, knownPeople, type Person } from './knownPeople';
export { type Named, plainWords } from './names';
