export { ListTransfer as default } from '@/components/admin/import/ListTransfer';
