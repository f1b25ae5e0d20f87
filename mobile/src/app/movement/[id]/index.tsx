export { DetailScreen as default } from '@/screens/detail/detail-screen';
