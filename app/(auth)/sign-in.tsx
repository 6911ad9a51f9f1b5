export { SignInPage as default } from '@/components/account/SignInPage';
