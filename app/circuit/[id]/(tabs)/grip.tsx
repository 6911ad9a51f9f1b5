export { GripTab as default } from '@/components/grip/GripTab';
