export { EditMovementScreen as default } from '@/screens/movement-form/edit-movement-screen';
