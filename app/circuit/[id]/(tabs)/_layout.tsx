export { CircuitTabs as default } from '@/components/circuit/CircuitTabs';
