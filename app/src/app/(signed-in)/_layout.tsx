export { SignedInLayout as default } from '@/shell/SignedInLayout';
export const unstable_settings = { anchor: '(tabs)' };
