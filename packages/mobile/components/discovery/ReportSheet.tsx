import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useReportListing } from '../../hooks/useModeration';
import type { Schemas } from '../../services/api/types';
import { createTextRules, showFormError } from '../../utils/form';
import { showToast } from '../../utils/toast';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface ReportSheetProps {
  sessionId: string;
  visible: boolean;
  onClose: () => void;
}

const REASONS: Schemas['ReportReason'][] = ['spam', 'inappropriate', 'misleading', 'other'];
const COMMENT_RULES = createTextRules({ maxLength: 1000 });

export function ReportSheet({ sessionId, visible, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm<Required<Schemas['ReportListingRequest']>>({
    defaultValues: { reason: 'spam', comment: '' },
  });
  const reportListing = useReportListing(sessionId);

  const submitForm = form.handleSubmit((values) =>
    reportListing.mutate(values, {
      onSuccess() {
        onClose();
        showToast(t('discovery.report.sent'));
      },
      onError: (error) => showFormError(form, error),
    }),
  );

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('discovery.report.title')}
      subtitle={t('discovery.report.subtitle')}
      footer={
        <Button
          label={t('discovery.report.submit')}
          loading={reportListing.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <Controller
        control={form.control}
        name="reason"
        render={({ field }) => (
          <View role="radiogroup" aria-label={t('discovery.report.title')}>
            {REASONS.map((reason) => (
              <ListRow
                key={reason}
                padded={false}
                title={t(`discovery.report.reasons.${reason}`)}
                checked={field.value === reason}
                onPress={() => field.onChange(reason)}
              />
            ))}
          </View>
        )}
      />
      <FormTextField
        control={form.control}
        name="comment"
        rules={COMMENT_RULES}
        label={t('discovery.report.comment')}
        optional
        multiline
      />
    </Sheet>
  );
}
