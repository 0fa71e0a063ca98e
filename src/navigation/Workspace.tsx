import { useCacheEviction } from '../hooks/useCacheEviction';
import { usePrefetchLeadTabs } from '../hooks/useLeads';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useMembershipsQuery } from '../hooks/useMemberships';
import { usePhotoUploads } from '../hooks/usePhotoUploads';
import { useKeepLot } from '../hooks/useVehicles';
import { WorkspaceStack } from './WorkspaceStack';

const INITIAL_LEAD_TABS = ['new'] as const;

/** A dealership's screens, and what runs behind them for as long as it is active. */
export function Workspace() {
  useMembershipsQuery();
  useCacheEviction();
  usePhotoUploads();
  useKeepLot();
  usePrefetchLeadTabs(INITIAL_LEAD_TABS);
  useLiveUpdates();
  return <WorkspaceStack />;
}
