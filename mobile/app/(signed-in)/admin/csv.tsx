export { CsvTransfer as default } from '@/components/admin/CsvTransfer';
