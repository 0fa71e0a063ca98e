import { LEAD_STATUSES, type LeadStatus } from '@lotlight/domain/lead';
import { LIMITS } from '@lotlight/domain/limits';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { leadListText } from '../../constants/text/leads';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useLeadCounts, usePrefetchLeadTabs } from '../../hooks/useLeads';
import { useMembership } from '../../hooks/useMembership';
import { Chip } from '../Chip';
import { SearchPill } from '../SearchPill';
import { LeadList, type LeadListProps } from './LeadList';
import { StatusSegments } from './StatusSegments';

/** The tabs, filters and search over the list. A search or "due" spans all tabs. */
export function LeadInbox(list: Omit<LeadListProps, 'selection'>) {
  const [search, setSearch] = useState('');
  const [tab, setTab] = useState<LeadStatus>('new');
  const [onlyMine, setOnlyMine] = useState(false);
  const [onlyDue, setOnlyDue] = useState(false);
  const { user } = useMembership();
  usePrefetchLeadTabs(LEAD_STATUSES);

  const q = search.trim();
  const mine = onlyMine ? user.id : undefined;
  const today = useFormat().today();
  const status = q || onlyDue ? undefined : tab;
  const counts = useLeadCounts({ mine });
  const dueCount = Object.values(
    useLeadCounts({ mine, dueBy: today }) ?? {},
  ).reduce((sum, count) => sum + count, 0);

  function handleTab(chosen: LeadStatus) {
    setTab(chosen);
    setSearch('');
    setOnlyDue(false);
  }

  const filters = (
    <View style={styles.filters}>
      <StatusSegments
        role="tab"
        label={leadListText.tabs}
        counts={counts}
        value={status}
        onChange={handleTab}
      />
      <View style={styles.chips}>
        <Chip
          role="checkbox"
          icon={UserRound}
          label={leadListText.mine}
          selected={onlyMine}
          onPress={() => setOnlyMine(!onlyMine)}
        />
        <Chip
          role="checkbox"
          icon={CalendarClock}
          label={leadListText.due}
          count={dueCount || undefined}
          selected={onlyDue}
          onPress={() => setOnlyDue(!onlyDue)}
        />
      </View>
    </View>
  );

  return (
    <>
      <SearchPill
        label={leadListText.search}
        placeholder={leadListText.searchHint}
        maxLength={LIMITS.searchLength}
        value={search}
        onChangeText={setSearch}
        style={styles.search}
      />
      <LeadList
        {...list}
        header={filters}
        selection={{
          status,
          mine,
          q: q || undefined,
          dueBy: onlyDue ? today : undefined,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.gutter, marginBottom: space.sm },
  filters: { gap: space.xs, marginBottom: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
