export { createTemplateDatabase as default } from '../support/database';
