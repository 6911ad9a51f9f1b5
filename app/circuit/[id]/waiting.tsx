export { WaitingPage as default } from '@/components/sync/WaitingPage';
