import type { Dealership } from '@lotlight/domain/account';
import type { DescriptionFacts } from '@lotlight/domain/description';
import type { Api } from './http/api';

export const setAiConsent = (
  api: Api,
  dealershipId: string,
  accepted: boolean,
) =>
  api.post<Dealership>(`/dealerships/${dealershipId}/ai-consent`, { accepted });

export const generateDescription = (api: Api, facts: DescriptionFacts) =>
  api.post<{ text: string }>('/ai/description', facts);
