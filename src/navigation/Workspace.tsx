import { useForgetLeads } from '../hooks/useForgetLeads';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useMembershipsQuery } from '../hooks/useMemberships';
import { usePhotoUploads } from '../hooks/usePhotoUploads';
import { useKeepLot } from '../hooks/useVehicles';
import { WorkspaceStack } from './WorkspaceStack';

/** A dealership's screens, and what runs behind them for as long as it is active. */
export function Workspace() {
  useMembershipsQuery();
  useForgetLeads();
  usePhotoUploads();
  useKeepLot();
  useLiveUpdates();
  return <WorkspaceStack />;
}
