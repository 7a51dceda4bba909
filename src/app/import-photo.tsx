export { ImportPhotoScreen as default } from '@/features/capture';
