export { default } from '@/components/layout/RowList';
