export { GoalsScreen as default } from '@/screens/goals/goals-screen';
