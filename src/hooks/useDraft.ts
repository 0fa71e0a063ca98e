import { useEffect, useEffectEvent, useState } from 'react';
import { wizardText } from '../constants/text/wizard';
import { confirm } from '../stores/dialog';
import { keepDraft, loadDraft } from '../stores/drafts';
import type { VehicleDraft } from '../types/draft';
import {
  draftFor,
  EMPTY_DRAFT,
  inUnit,
  isBlank,
  joinKnown,
} from '../utils/draft';
import { useDraftPhotos } from './useDraftPhotos';
import { useMembership } from './useMembership';
import { usePhotoOwner } from './useUnsentAlbum';

/** The draft that the wizard starts from: the kept one, or one for `scannedVin`. */
export function useDraft(scannedVin?: string) {
  const owner = usePhotoOwner();
  const { distanceUnit } = useMembership().dealership;
  const photos = useDraftPhotos();
  const [opened, setOpened] = useState<{
    start: VehicleDraft;
    resumed: boolean;
  }>();
  // A new attempt gets a new form.
  const [attempt, setAttempt] = useState(0);

  const restart = (start: VehicleDraft) => {
    keepDraft(owner);
    photos.discard();
    setOpened({ start, resumed: false });
    setAttempt(count => count + 1);
  };

  const open = useEffectEvent(async (vin?: string) => {
    const kept = await loadDraft(owner);
    if (!kept) {
      setOpened({ start: vin ? draftFor(vin) : EMPTY_DRAFT, resumed: false });
      return;
    }
    setOpened({ start: inUnit(kept, distanceUnit), resumed: true });
    const { year, make, model } = kept.values;
    const question = {
      ...wizardText.discard,
      title: wizardText.replaceTitle,
      message: wizardText.replaceMessage(joinKnown([year, make, model])),
      destructive: true,
    };
    if (vin && vin !== kept.values.vin && (await confirm(question))) {
      restart(draftFor(vin));
    }
  });
  useEffect(() => {
    void open(scannedVin);
  }, [scannedVin]);

  return (
    opened && {
      ...opened,
      attempt,
      keep: (draft: VehicleDraft) =>
        keepDraft(
          owner,
          isBlank(draft.values) ? undefined : { ...draft, distanceUnit },
        ),
      discard: async () => {
        if (await confirm({ ...wizardText.discard, destructive: true })) {
          restart(EMPTY_DRAFT);
        }
      },
      finish: (vehicleId: string) => {
        photos.attachTo(vehicleId);
        keepDraft(owner);
      },
    }
  );
}

export type OpenDraft = NonNullable<ReturnType<typeof useDraft>>;
