export { LicencesScreen as default } from '@/screens/licences-screen';
