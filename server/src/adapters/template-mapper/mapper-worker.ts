export { mapTemplate as default } from '.';
