import type { VehicleSummary } from '@lotlight/domain/vehicle';
import { useState } from 'react';
import { commonText } from '../../constants/text/common';
import { fieldLabels } from '../../constants/text/vehicleForm';
import { vehicleText } from '../../constants/text/vehicles';
import { useDaysOnLot } from '../../hooks/useDaysOnLot';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { useUnsentAlbum } from '../../hooks/useUnsentAlbum';
import { useVehicle } from '../../hooks/useVehicles';
import { describeError, isUnreachable } from '../../services/http/ApiError';
import { Notice } from '../Notice';
import { VehiclePhotoEditor } from '../photos/VehiclePhotoEditor';
import { Section } from '../Section';
import { FactGrid } from './FactGrid';
import { VehicleHeading } from './VehicleHeading';
import { VehicleHistory } from './VehicleHistory';
import { VehicleLeadLinks } from './VehicleLeadLinks';
import { VehicleListing } from './VehicleListing';
import { VehicleSkeleton } from './VehicleSkeleton';

/** Everything under the photos. What the row knew shows before the rest arrives. */
export function VehicleSections({ summary }: { summary: VehicleSummary }) {
  const { data: vehicle, error, refetch } = useVehicle(summary.id);
  const { permissions } = useMembership();
  const { distance } = useFormat();
  const days = useDaysOnLot(summary);
  const removed = Boolean(vehicle?.removedAt);
  const { unsent } = useUnsentAlbum(summary.id);
  // Missing or unsent photos need attention. Fixed at mount, to avoid a layout shift.
  const [photosFirst] = useState(
    summary.coverPath === null || unsent.length > 0,
  );
  const photos = vehicle && !removed && permissions.managePhotos && (
    <Section title={vehicleText.photos}>
      <VehiclePhotoEditor vehicleId={vehicle.id} paths={vehicle.photoPaths} />
    </Section>
  );
  return (
    <>
      <VehicleHeading vehicle={summary} removed={removed} />
      {removed && <Notice tone="amber" message={vehicleText.removedNotice} />}
      <FactGrid
        facts={[
          {
            label: fieldLabels.mileage,
            value: distance(summary.mileage),
            kind: 'number',
          },
          {
            label: vehicleText.onLot,
            value: vehicleText.days(days),
            kind: 'number',
          },
        ]}
      />
      {permissions.workLeads && (
        <VehicleLeadLinks vehicleId={summary.id} removed={removed} />
      )}
      {photosFirst && photos}
      {vehicle && <VehicleListing vehicle={vehicle} />}
      {!vehicle && !error && <VehicleSkeleton />}
      {!photosFirst && photos}
      {!vehicle && error ? (
        <Notice
          tone="amber"
          message={
            isUnreachable(error)
              ? vehicleText.restOffline
              : describeError(error)
          }
          action={{ label: commonText.retry, onPress: refetch }}
        />
      ) : (
        <VehicleHistory vehicleId={summary.id} />
      )}
    </>
  );
}
