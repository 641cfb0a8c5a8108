export { default } from '../../apps/admin/postcss.config.js';
