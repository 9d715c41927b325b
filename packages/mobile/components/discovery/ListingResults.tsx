import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useListings } from '../../hooks/useListings';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { SearchArea } from '../../hooks/useSearchArea';
import type { Schemas } from '../../services/api/types';
import { formatDate } from '../../utils/formatDate';
import { getLocationId } from '../../utils/listingMap';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';
import { QueryFallback } from '../ui/QueryState';
import { ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ListingCard } from './ListingCard';
import { ListingMap, MAP_HEIGHT } from './ListingMap';
import { ListingSheets, type ListingStep } from './ListingSheets';

type Listing = Schemas['Listing'];

interface ListingResultsProps {
  area: SearchArea;
  onChoosePrefecture: () => void;
}

const CARD_SKELETON_HEIGHT = 128;

export function ListingSkeleton(): ReactElement {
  return (
    <Column>
      <Skeleton shape="card" height={MAP_HEIGHT} />
      <Skeleton shape="card" height={CARD_SKELETON_HEIGHT} />
      <Skeleton shape="card" height={CARD_SKELETON_HEIGHT} />
    </Column>
  );
}

export function ListingResults({ area, onChoosePrefecture }: ListingResultsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useListings(area);
  useRefetchOnFocus(query.refetch);
  const [locationId, setLocationId] = useState<string | null>(null);
  const [openedListing, setOpenedListing] = useState<Listing | null>(null);
  const [step, setStep] = useState<ListingStep>(null);

  const listings = query.data?.items ?? [];
  const listingsAtLocation = listings.filter((listing) => getLocationId(listing) === locationId);
  const isFiltered = listingsAtLocation.length > 0;
  const visibleListings = isFiltered ? listingsAtLocation : listings;
  const isOpenedListingAvailable = listings.some(
    ({ sessionId }) => sessionId === openedListing?.sessionId,
  );
  if (step !== null && !isOpenedListingAvailable) setStep(null);

  function openListing(listing: Listing): void {
    if (listing.isMember) return router.push(`/sessions/${listing.sessionId}`);
    setOpenedListing(listing);
    setStep('details');
  }

  return (
    <>
      <ScreenList
        data={visibleListings}
        keyExtractor={(listing) => listing.sessionId}
        onRefresh={query.refetch}
        renderItem={({ item, index }) => (
          <Column gap="sm" style={styles.item}>
            {item.date !== visibleListings[index - 1]?.date && (
              <SectionHeader title={formatDate(item.date, language)} />
            )}
            <ListingCard listing={item} onPress={() => openListing(item)} />
          </Column>
        )}
        ListHeaderComponent={
          query.data && (
            <ListingMap
              result={query.data}
              position={'prefecture' in area ? null : area}
              selectedLocationId={isFiltered ? locationId : null}
              onSelectLocation={setLocationId}
            />
          )
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              illustration={<Illustration name="court" />}
              title={t('discovery.empty.title')}
              message={t('discovery.empty.message')}
              action={{
                label: t('discovery.empty.action'),
                icon: 'map',
                onPress: onChoosePrefecture,
              }}
            />
          ) : (
            <QueryFallback query={query} skeleton={<ListingSkeleton />} />
          )
        }
        ListFooterComponent={
          query.data?.isTruncated ? (
            <Text variant="caption" color="textSecondary" align="center">
              {t('discovery.truncated', { limit: listings.length })}
            </Text>
          ) : null
        }
      />
      {openedListing && (
        <ListingSheets
          key={openedListing.sessionId}
          listing={openedListing}
          step={step}
          onStepChange={setStep}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
});
