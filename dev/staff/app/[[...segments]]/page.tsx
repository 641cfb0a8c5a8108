export { default, generateStaticParams } from '@goreto/admin/src/app/[[...segments]]/page';
