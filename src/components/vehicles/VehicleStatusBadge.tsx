import { statusLabels } from '../../constants/text/vehicles';
import { Badge } from '../Badge';

const TONES = {
  available: 'green',
  pending: 'amber',
  sold: 'red',
  removed: 'neutral',
} as const;

export function VehicleStatusBadge({
  status,
}: {
  status: keyof typeof statusLabels;
}) {
  return <Badge label={statusLabels[status]} tone={TONES[status]} />;
}
