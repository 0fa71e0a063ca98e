import { useEffect, useEffectEvent, useState } from 'react';
import { wizardText } from '../constants/text/wizard';
import { useDevice } from '../services/device';
import { newIdempotencyKey } from '../services/http/idempotency';
import { confirm } from '../stores/dialog';
import { deleteDraft, loadDraft, storeDraft } from '../stores/drafts';
import type { VehicleDraft } from '../types/draft';
import {
  applyDistanceUnit,
  draftFor,
  EMPTY_DRAFT,
  isBlank,
  joinKnown,
} from '../utils/draft';
import { useDraftPhotos } from './useDraftPhotos';
import { useMembership } from './useMembership';
import { usePhotoOwner } from './useUnsentAlbum';

interface DraftState {
  id: string;
  initial: VehicleDraft;
  /** True if `initial` was loaded from storage. */
  resumed: boolean;
}

const confirmReplace = ({ values: { year, make, model } }: VehicleDraft) =>
  confirm({
    ...wizardText.discard,
    title: wizardText.replaceTitle,
    message: wizardText.replaceMessage(joinKnown([year, make, model])),
    destructive: true,
  });

/** The stored draft, or a new one for `scannedVin`. Undefined while it loads. */
export function useDraft(scannedVin?: string) {
  const device = useDevice();
  const owner = usePhotoOwner();
  const { distanceUnit } = useMembership().dealership;
  const photos = useDraftPhotos();
  const [state, setState] = useState<DraftState>();

  const startDraft = (initial: VehicleDraft) => {
    deleteDraft(owner);
    photos.discard();
    setState({ id: newIdempotencyKey(device), initial, resumed: false });
  };

  const openDraft = useEffectEvent(async (vin?: string) => {
    const stored = await loadDraft(owner);
    if (!stored) {
      startDraft(vin ? draftFor(vin) : EMPTY_DRAFT);
      return;
    }
    setState({
      id: stored.id,
      initial: applyDistanceUnit(stored, distanceUnit),
      resumed: true,
    });
    if (vin && vin !== stored.values.vin && (await confirmReplace(stored))) {
      startDraft(draftFor(vin));
    }
  });
  useEffect(() => {
    void openDraft(scannedVin);
  }, [scannedVin]);

  return (
    state && {
      ...state,
      store: (draft: VehicleDraft) =>
        isBlank(draft.values)
          ? deleteDraft(owner)
          : storeDraft(owner, { ...draft, id: state.id, distanceUnit }),
      discard: async () => {
        if (await confirm({ ...wizardText.discard, destructive: true })) {
          startDraft(EMPTY_DRAFT);
        }
      },
      finish: (vehicleId: string) => {
        photos.attachTo(vehicleId);
        deleteDraft(owner);
      },
    }
  );
}

export type OpenDraft = NonNullable<ReturnType<typeof useDraft>>;
