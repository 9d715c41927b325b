import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocateArea } from '../../hooks/useLocateArea';
import { usePrefectureName } from '../../hooks/usePrefectureName';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { PickerField } from '../ui/PickerField';
import { Column } from '../ui/Stack';
import { LocationFailureBanner } from './LocationFailureBanner';
import { PrefectureSheet } from './PrefectureSheet';

export interface Area {
  latitude: number | null;
  longitude: number | null;
  prefecture: string | null;
}

interface AreaFieldProps {
  value: Area;
  onChange: (area: Area) => void;
  error?: string;
}

const NO_COORDINATES = { latitude: null, longitude: null };

export function AreaField({ value, onChange, error }: AreaFieldProps): ReactElement {
  const { t } = useTranslation();
  const getPrefectureName = usePrefectureName();
  const locateArea = useLocateArea();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const status = locateArea.data?.status;
  const hasCoordinates = value.latitude !== null;

  function fillFromLocation(): void {
    locateArea.mutate(undefined, {
      onSuccess: (area) => {
        if (area.status !== 'located') return;
        onChange({ ...area.coordinates, prefecture: area.prefecture ?? value.prefecture });
      },
    });
  }

  return (
    <Column gap="sm">
      <PickerField
        label={t('discovery.area.label')}
        optional
        icon="venue"
        value={value.prefecture && getPrefectureName(value.prefecture)}
        hint={hasCoordinates ? undefined : t('discovery.area.hint')}
        error={error}
        onPress={() => setIsSheetVisible(true)}
      />
      {hasCoordinates ? (
        <Banner
          tone="success"
          icon="location"
          message={t('discovery.area.located')}
          detail={t('discovery.area.rounded')}
          action={{
            label: t('discovery.area.clear'),
            onPress: () => onChange({ ...value, ...NO_COORDINATES }),
          }}
        />
      ) : (
        <Button
          label={t('discovery.area.useLocation')}
          icon="location"
          variant="tinted"
          size="small"
          loading={locateArea.isPending}
          onPress={fillFromLocation}
        />
      )}
      {(status === 'denied' || status === 'unavailable') && (
        <LocationFailureBanner status={status} />
      )}
      <PrefectureSheet
        visible={isSheetVisible}
        value={value.prefecture}
        onSelect={(prefecture) => onChange({ ...value, prefecture })}
        onClose={() => setIsSheetVisible(false)}
      />
    </Column>
  );
}
