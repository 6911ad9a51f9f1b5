export { CircuitListPage as default } from '@/components/circuit/CircuitListPage';
