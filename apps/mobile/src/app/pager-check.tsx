export { PagerCheckScreen as default } from '@/features/pager-check';
