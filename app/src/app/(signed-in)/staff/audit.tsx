export { AuditScreen as default } from '@/features/staff/AuditScreen';
