export { NewCircuitPage as default } from '@/components/circuit/NewCircuitPage';
