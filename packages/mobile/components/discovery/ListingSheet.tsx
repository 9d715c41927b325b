import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSubmitApplication } from '../../hooks/useApplications';
import { useLanguage } from '../../hooks/useLanguage';
import type { Schemas } from '../../services/api/types';
import { createTextRules, showFormError } from '../../utils/form';
import { formatDate, formatTimeRange } from '../../utils/formatDate';
import { formatYen } from '../../utils/formatNumber';
import { showToast } from '../../utils/toast';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';
import { ApplicationStateBanner } from '../visitors/ApplicationState';

interface ListingSheetProps {
  listing: Schemas['Listing'];
  visible: boolean;
  onClose: () => void;
  onReport: () => void;
  onBlock: () => void;
}

const MESSAGE_RULES = createTextRules({ maxLength: 1000 });

/** The form lives outside the sheet's content, so a message survives an accidental dismissal. */
export function ListingSheet({
  listing,
  visible,
  onClose,
  onReport,
  onBlock,
}: ListingSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useForm({ defaultValues: { message: '' } });
  const submitApplication = useSubmitApplication(listing.sessionId);

  const submitForm = form.handleSubmit((values) =>
    submitApplication.mutate(values, {
      onSuccess() {
        onClose();
        showToast(t('visitors.apply.sent'));
      },
      onError: (error) => showFormError(form, error),
    }),
  );

  function openSession(): void {
    onClose();
    router.push(`/sessions/${listing.sessionId}`);
  }

  const footer = listing.replyState ? (
    <Button label={t('discovery.listing.openSession')} onPress={openSession} />
  ) : (
    <Button
      label={t('visitors.apply.submit')}
      icon="send"
      loading={submitApplication.isPending}
      onPress={() => void submitForm()}
    />
  );

  return (
    <Sheet visible={visible} onClose={onClose} title={listing.clubName} footer={footer}>
      <ListRow
        padded={false}
        icon="calendar"
        title={`${formatDate(listing.date, language)} · ${formatTimeRange(listing.startTime, listing.endTime)}`}
        subtitle={listing.venue}
      />
      <Row align="stretch">
        <StatTile
          label={t('discovery.listing.fee')}
          value={listing.fee === 0 ? t('discovery.listing.free') : formatYen(listing.fee)}
        />
        <StatTile label={t('discovery.listing.courts')} value={listing.courtCount} />
        <StatTile label={t('discovery.listing.attending')} value={listing.attendingCount} />
      </Row>
      {listing.replyState ? (
        <ApplicationStateBanner state={listing.replyState} />
      ) : (
        <>
          {listing.vacancyCount === 0 && (
            <Banner tone="violet" icon="waitlisted" message={t('visitors.apply.fullNotice')} />
          )}
          <FormTextField
            control={form.control}
            name="message"
            rules={MESSAGE_RULES}
            label={t('visitors.apply.message')}
            placeholder={t('visitors.apply.placeholder')}
            hint={t('visitors.apply.hint')}
            optional
            multiline
          />
        </>
      )}
      <Row justify="center" wrap>
        <Button
          label={t('discovery.report.action')}
          icon="report"
          variant="text"
          tone="neutral"
          size="small"
          onPress={onReport}
        />
        <Button
          label={t('visitors.blockClub.action')}
          icon="block"
          variant="text"
          tone="neutral"
          size="small"
          onPress={onBlock}
        />
      </Row>
    </Sheet>
  );
}
