import { dealershipSchema } from '@lotlight/domain/account';
import {
  aiConsentSchema,
  descriptionFactsSchema,
  generatedDescriptionSchema,
  GENERATION_FAILED,
} from '@lotlight/domain/description';
import { forbidden, Refusal } from '@lotlight/domain/errors';
import { RATES } from '@lotlight/domain/limits';
import { getDealership } from '../dealerships/queries';
import { spendRate } from '../http/rateLimit';
import { idParams, type Routes } from '../http/routes';
import { setAiConsent } from './consent';
import { listingText } from './listingText';
import { promptFor } from './prompt';
import { complete, ProviderError } from './provider';

export const aiRoutes: Routes = async (app, { db, settings }) => {
  app.post(
    '/dealerships/:id/ai-consent',
    {
      config: { access: 'editVehicles' },
      schema: {
        summary: 'Give or withdraw consent to AI descriptions',
        params: idParams,
        body: aiConsentSchema,
        response: { 200: dealershipSchema },
      },
    },
    async ({ member, params, body }) => {
      if (params.id !== member.dealershipId) {
        throw forbidden();
      }
      await setAiConsent(db, member, body.accepted);
      return getDealership(db, member.dealershipId);
    },
  );

  app.post(
    '/ai/description',
    {
      config: { access: 'editVehicles' },
      schema: {
        summary:
          "Have the AI provider describe a car; needs the dealership's consent",
        body: descriptionFactsSchema,
        response: { 200: generatedDescriptionSchema },
      },
    },
    async ({ member, body, log }) => {
      const dealership = await getDealership(db, member.dealershipId);
      if (!dealership.aiConsent) {
        throw new Refusal(
          'consent_required',
          "This dealership hasn't agreed to AI descriptions",
        );
      }
      const messages = promptFor(body, dealership.distanceUnit);
      await spendRate(
        db,
        `description ${dealership.id}`,
        RATES.descriptionsPerDealership,
      );
      try {
        const text = listingText(await complete(settings, messages));
        if (!text) {
          throw new ProviderError('empty answer');
        }
        return { text };
      } catch (err) {
        log.warn({ err }, 'description not generated');
        throw new Refusal('unavailable', GENERATION_FAILED);
      }
    },
  );
};
