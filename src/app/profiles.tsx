export { ProfilesAndPeopleScreen as default } from '@/features/holders';
