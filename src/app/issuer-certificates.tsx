export { IssuerCertificatesScreen as default } from '@/features/chip';
