export { ActionList as default } from '@/components/action/ActionList';
