import { StyleSheet, View } from 'react-native';
import { commonText } from '../../constants/text/common';
import { leadText } from '../../constants/text/leads';
import { radii, sizes, space } from '../../constants/theme';
import { useLead } from '../../hooks/useLeads';
import { useMembership } from '../../hooks/useMembership';
import { FailedState } from '../FailedState';
import { FormLayout } from '../FormLayout';
import { Section } from '../Section';
import { Skeleton } from '../Skeleton';
import { BuyerCard } from './BuyerCard';
import { BuyerHeading } from './BuyerHeading';
import { ContactButtons } from './ContactButtons';
import { EraseBuyerButton } from './EraseBuyerButton';
import { LeadCar } from './LeadCar';
import { LeadProgress } from './LeadProgress';
import { NoteField } from './NoteField';
import { Timeline } from './Timeline';

export function LeadDetail({ leadId }: { leadId: string }) {
  const { data: lead, error, refetch } = useLead(leadId);
  const { role } = useMembership();
  if (!lead) {
    return error ? (
      <FailedState error={error} onRetry={refetch} />
    ) : (
      <DetailSkeleton />
    );
  }
  return (
    <FormLayout>
      <BuyerHeading lead={lead} />
      <ContactButtons lead={lead} />
      <View style={styles.cards}>
        <BuyerCard lead={lead} />
        <LeadCar lead={lead} />
      </View>
      <LeadProgress lead={lead} />
      <Section title={leadText.activity} style={styles.activity}>
        <NoteField lead={lead} />
        <Timeline leadId={lead.id} />
      </Section>
      {role === 'owner' && !lead.erasedAt && (
        <EraseBuyerButton leadId={lead.id} />
      )}
    </FormLayout>
  );
}

function DetailSkeleton() {
  return (
    <FormLayout>
      <View
        role="progressbar"
        aria-label={commonText.loading}
        style={styles.cards}
      >
        <Skeleton width="60%" height={space.xl} />
        <Skeleton width="40%" />
      </View>
      <Skeleton height={sizes.emblem} radius={radii.row} />
      <Skeleton height={sizes.rowPhoto} radius={radii.tile} />
      <Skeleton height={sizes.rowPhoto} radius={radii.row} />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.row },
  activity: { marginTop: space.sm },
});
