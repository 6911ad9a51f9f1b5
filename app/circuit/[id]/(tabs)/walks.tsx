export { WalksTab as default } from '@/components/walk/WalksTab';
