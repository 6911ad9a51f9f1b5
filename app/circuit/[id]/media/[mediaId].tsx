export { MediaScreen as default } from '@/components/media/MediaScreen';
