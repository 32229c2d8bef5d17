export { HomePage as default } from '@/components/sign-in/home-page';
