import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { wizardText } from '../../constants/text/wizard';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { OpenDraft } from '../../hooks/useDraft';
import { useWizard } from '../../hooks/useWizard';
import { FormLayout } from '../FormLayout';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { DraftActions } from './DraftActions';
import { ListingSummary } from './ListingSummary';
import { StepActions } from './StepActions';
import { StepFields } from './StepFields';
import { StepHeading } from './StepHeading';
import { StepProgress } from './StepProgress';

export interface WizardProps {
  draft: OpenDraft;
  onSaved: (vehicleId: string) => void;
  onClose: () => void;
}

export function Wizard({ draft, onSaved, onClose }: WizardProps) {
  const wizard = useWizard(draft, onSaved);
  const { form, identification, step, index, count } = wizard;
  useAndroidBack(useIsFocused() && index > 0, wizard.back);

  const [justResumed, setJustResumed] = useState(draft.resumed);
  if (justResumed && index !== draft.initial.step) {
    setJustResumed(false);
  }

  return (
    <FormProvider {...form}>
      <Screen
        actions={<DraftActions onDiscard={draft.discard} onClose={onClose} />}
      >
        <StepProgress index={index} count={count} />
        {/* The key starts each step scrolled to its top. */}
        <FormLayout key={step} actions={<StepActions wizard={wizard} />}>
          <StepHeading step={step} index={index} count={count} />
          {justResumed && (
            <Notice
              tone="accent"
              message={wizardText.resumed}
              action={{ label: wizardText.startOver, onPress: draft.discard }}
            />
          )}
          <StepFields step={step} identification={identification} />
          {index === count - 1 && <ListingSummary />}
        </FormLayout>
      </Screen>
    </FormProvider>
  );
}
