export { PasswordScreen as default } from '@/features/accounts/PasswordScreen';
