export { SignInLinkScreen as default } from '@/features/accounts/SignInLinkScreen';
