import type { Api } from '../services/http/api';
import { requiredContext } from '../utils/requiredContext';

export const [ApiContext, useApi] = requiredContext<Api>('API');
