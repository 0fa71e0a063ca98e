import {
  DETAIL_FIELDS,
  IDENTITY_FIELDS,
  type VehicleFormValues,
} from './vehicleForm';

export interface WizardStep {
  name: 'vin' | 'specs' | 'features' | 'details' | 'description' | 'photos';
  /** They must be valid before the next step. */
  fields: readonly (keyof VehicleFormValues)[];
}

export const VIN_STEP: WizardStep = {
  name: 'vin',
  fields: ['vin', ...IDENTITY_FIELDS, 'chassisNumber'],
};

const STEPS: WizardStep[] = [
  VIN_STEP,
  { name: 'specs', fields: ['specs'] },
  { name: 'features', fields: ['features'] },
  { name: 'details', fields: DETAIL_FIELDS },
  { name: 'description', fields: ['description'] },
  { name: 'photos', fields: [] },
];

export const wizardSteps = (withPhotos: boolean) =>
  STEPS.filter(({ name }) => withPhotos || name !== 'photos');

export const stepHolding = (field: keyof VehicleFormValues) =>
  STEPS.findIndex(({ fields }) => fields.includes(field));
