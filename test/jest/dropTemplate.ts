export { dropTemplateDatabase as default } from '../support/database';
