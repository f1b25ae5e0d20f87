export { NewMovementScreen as default } from '@/screens/movement-form/new-movement-screen';
