export { EquipmentScreen as default } from '@/screens/equipment/equipment-screen';
