export { NotFoundScreen as default } from '@/navigation/dead-ends';
