export { default } from '../../apps/admin/next.config';
