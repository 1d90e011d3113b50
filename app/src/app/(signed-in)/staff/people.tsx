export { PeopleScreen as default } from '@/features/staff/PeopleScreen';
