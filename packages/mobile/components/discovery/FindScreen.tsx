import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrefectureName } from '../../hooks/usePrefectureName';
import { useSearchArea } from '../../hooks/useSearchArea';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';
import { Screen } from '../ui/Screen';
import { ScreenFrame } from '../ui/ScreenFrame';
import { Column, Row } from '../ui/Stack';
import { ListingResults, ListingSkeleton } from './ListingResults';
import { LocationFailureBanner } from './LocationFailureBanner';
import { PrefectureSheet } from './PrefectureSheet';

export function FindScreen(): ReactElement {
  const { t } = useTranslation();
  const getPrefectureName = usePrefectureName();
  const { area, isLocating, locationFailure, searchNearby, searchPrefecture } = useSearchArea();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const prefecture = area && 'prefecture' in area ? area.prefecture : null;
  const openPrefectureSheet = (): void => setIsSheetVisible(true);

  const failureBanner = locationFailure && <LocationFailureBanner status={locationFailure} />;
  const nearbyAction = {
    label: t('discovery.intro.useLocation'),
    icon: 'location',
    onPress: searchNearby,
  } as const;
  const prefectureAction = {
    label: t('discovery.intro.choosePrefecture'),
    icon: 'map',
    onPress: openPrefectureSheet,
  } as const;
  const frame = { variant: 'tab', title: t('discovery.title') } as const;
  const toolbar = (
    <Column gap="sm">
      <Row wrap>
        <Chip
          label={t('discovery.nearMe')}
          icon="location"
          selected={prefecture === null}
          disabled={isLocating}
          onPress={searchNearby}
        />
        <Chip
          label={
            prefecture === null ? t('discovery.prefecture.label') : getPrefectureName(prefecture)
          }
          icon="map"
          selected={prefecture !== null}
          onPress={openPrefectureSheet}
        />
      </Row>
      {failureBanner}
    </Column>
  );

  return (
    <>
      {area ? (
        <ScreenFrame {...frame} toolbar={toolbar}>
          <ListingResults key={prefecture} area={area} onChoosePrefecture={openPrefectureSheet} />
        </ScreenFrame>
      ) : (
        <Screen {...frame} toolbar={isLocating ? toolbar : failureBanner}>
          {isLocating ? (
            <ListingSkeleton />
          ) : (
            <EmptyState
              illustration={<Illustration name="search" />}
              title={t('discovery.intro.title')}
              message={t('discovery.intro.message')}
              action={locationFailure ? prefectureAction : nearbyAction}
              secondaryAction={locationFailure ? nearbyAction : prefectureAction}
            />
          )}
        </Screen>
      )}
      <PrefectureSheet
        visible={isSheetVisible}
        value={prefecture}
        onSelect={searchPrefecture}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
