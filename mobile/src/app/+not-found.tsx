export { NotFoundScreen as default } from '@/screens/shared/not-found-screen';
