import { zodResolver } from '@hookform/resolvers/zod';
import {
  leadDetailsSchema,
  type Lead,
  type LeadChanges,
  type NewLead,
} from '@lotlight/domain/lead';
import { Controller, useForm } from 'react-hook-form';
import { leadFormText } from '../../constants/text/leads';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { ChipRow } from '../ChipRow';
import { FieldFrame } from '../FieldFrame';
import { FormField } from '../FormField';
import { FormLayout } from '../FormLayout';
import { SaveButton } from '../vehicleForm/SaveButton';
import { LeadVehicleField } from './LeadVehicleField';

const SOURCE_OPTIONS = leadFormText.sources.map(label => ({
  label,
  value: label,
}));

export interface LeadFormProps {
  /** The lead to correct. Without one, the form adds a lead. */
  lead?: Lead;
  /** Gets every field, and those that were changed. Gives nothing if it failed. */
  onSave: (fields: NewLead, changed: LeadChanges) => Promise<Lead | undefined>;
  onSaved: (lead: Lead) => void;
  vehicleId?: string;
}

export function LeadForm({ lead, vehicleId, onSave, onSaved }: LeadFormProps) {
  const { control, formState, handleSubmit, setFocus, getFieldState } = useForm(
    {
      resolver: zodResolver(leadDetailsSchema),
      defaultValues: {
        buyerName: lead?.buyerName ?? '',
        buyerPhone: lead?.buyerPhone ?? '',
        buyerEmail: lead?.buyerEmail ?? '',
        vehicleId: lead?.vehicleId ?? vehicleId ?? null,
        source: leadFormText.sources[0],
        message: '',
      },
    },
  );
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  const handleSave = handleSubmit(async fields => {
    const changed = leadDetailsSchema
      .keyof()
      .options.filter(name => getFieldState(name).isDirty);
    const saved = await onSave(
      fields,
      Object.fromEntries(changed.map(name => [name, fields[name]])),
    );
    if (saved) {
      allowLeaving();
      onSaved(saved);
    }
  });

  return (
    <FormLayout
      actions={<SaveButton label={leadFormText.save} onPress={handleSave} />}
    >
      <FormField
        control={control}
        name="buyerName"
        label={leadFormText.name}
        autoFocus={!lead}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('buyerPhone')}
      />
      <FormField
        mono
        control={control}
        name="buyerPhone"
        label={leadFormText.phone}
        inputMode="tel"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('buyerEmail')}
      />
      <FormField
        control={control}
        name="buyerEmail"
        label={leadFormText.email}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      <Controller
        control={control}
        name="vehicleId"
        render={({ field }) => (
          <LeadVehicleField vehicleId={field.value} onChange={field.onChange} />
        )}
      />
      {!lead && (
        <>
          <FieldFrame label={leadFormText.source}>
            <Controller
              control={control}
              name="source"
              render={({ field }) => (
                <ChipRow
                  wrap
                  label={leadFormText.source}
                  options={SOURCE_OPTIONS}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </FieldFrame>
          <FormField
            multiline
            numberOfLines={3}
            control={control}
            name="message"
            label={leadFormText.message}
          />
        </>
      )}
    </FormLayout>
  );
}
