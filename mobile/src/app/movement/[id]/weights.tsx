export { WeightsScreen as default } from '@/screens/weights/weights-screen';
