import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../services/api/types';
import { formatTimeRange } from '../../utils/formatDate';
import { formatYen } from '../../utils/formatNumber';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ApplicationStatePill } from '../visitors/ApplicationState';

interface ListingCardProps {
  listing: Schemas['Listing'];
  onPress: () => void;
}

const LOW_VACANCY_THRESHOLD = 2;

function VacancyPill({ vacancyCount }: Pick<Schemas['Listing'], 'vacancyCount'>): ReactElement {
  const { t } = useTranslation();
  if (vacancyCount === null) return <Pill label={t('discovery.listing.noLimit')} tone="primary" />;
  if (vacancyCount === 0) return <Pill label={t('discovery.listing.full')} tone="violet" />;
  return (
    <Pill
      label={t('discovery.listing.vacancyCount', { count: vacancyCount })}
      tone={vacancyCount <= LOW_VACANCY_THRESHOLD ? 'warning' : 'primary'}
    />
  );
}

export function ListingCard({ listing, onPress }: ListingCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <Row justify="space-between" wrap>
          <Text variant="figureLarge">{formatTimeRange(listing.startTime, listing.endTime)}</Text>
          <Text variant={listing.fee === 0 ? 'subheading' : 'figureLarge'} color="primary">
            {listing.fee === 0 ? t('discovery.listing.free') : formatYen(listing.fee)}
          </Text>
        </Row>
        <Text variant="bodyBold" numberOfLines={2}>
          {listing.clubName}
        </Text>
        <Row gap="xs">
          <Icon name="venue" size="sm" color="textSecondary" />
          <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.fill}>
            {listing.venue}
          </Text>
        </Row>
      </Column>
      <Row>
        <Row wrap style={styles.fill}>
          {listing.distanceKm !== null && (
            <Pill
              icon="distance"
              label={t('discovery.listing.distance', { distance: listing.distanceKm.toFixed(1) })}
            />
          )}
          <VacancyPill vacancyCount={listing.vacancyCount} />
          {listing.isMember && <Pill label={t('discovery.listing.ownClub')} tone="blue" />}
          {!listing.isMember && listing.replyState && (
            <ApplicationStatePill state={listing.replyState} />
          )}
        </Row>
        <Icon name="forward" color="neutralGraphic" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
