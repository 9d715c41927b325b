import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDues, useUpdateDueSettings, type MonthlyDues } from '../../hooks/useDues';
import { useMembers, type Member } from '../../hooks/useMembers';
import { MAX_AMOUNT } from '../../utils/charges';
import { createIntegerRules, showFormError } from '../../utils/form';
import { parseInteger } from '../../utils/text';
import type { ClubToolProps } from '../fees/ClubToolGate';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DiscardGuard } from '../ui/DiscardGuard';
import { FormSwitchRow } from '../ui/FormSwitchRow';
import { FormTextField } from '../ui/FormTextField';
import { leaveSavedForm } from '../ui/leaveSavedForm';
import { ListCardItem } from '../ui/ListCard';
import { QueryFallback } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/SectionHeader';
import { SummaryListSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { ExemptionRow } from './ExemptionRow';

const AMOUNT_RULES = createIntegerRules({ min: 0, max: MAX_AMOUNT });

interface DueSettingsFormProps extends ClubToolProps {
  dues: MonthlyDues;
  members: Member[];
}

export function DueSettingsScreen({ club, heading }: ClubToolProps): ReactElement {
  const duesQuery = useDues(club.id);
  const membersQuery = useMembers(club.id);

  if (!duesQuery.data || !membersQuery.data) {
    return (
      <Screen {...heading}>
        <QueryFallback
          query={duesQuery.data ? membersQuery : duesQuery}
          skeleton={<SummaryListSkeleton summaryHeight={200} />}
        />
      </Screen>
    );
  }
  return (
    <DueSettingsForm
      club={club}
      heading={heading}
      dues={duesQuery.data}
      members={membersQuery.data}
    />
  );
}

function DueSettingsForm({ club, heading, dues, members }: DueSettingsFormProps): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateDueSettings(club.id);
  const { settings, exemptMembershipIds } = dues;
  const form = useForm({
    values: { ...settings, amount: settings.amount === 0 ? '' : String(settings.amount) },
    resetOptions: { keepDirtyValues: true },
  });

  const submitForm = form.handleSubmit(({ amount, replacesFees }) =>
    update.mutate(
      { amount: parseInteger(amount) ?? 0, replacesFees },
      {
        onSuccess: leaveSavedForm,
        onError: (error) => showFormError(form, error),
      },
    ),
  );

  const header = (
    <>
      <Card>
        <FormTextField
          control={form.control}
          name="amount"
          rules={AMOUNT_RULES}
          label={t('dues.settings.amount')}
          hint={t('dues.settings.amountHint')}
          prefix="¥"
          inputMode="numeric"
        />
        <FormSwitchRow
          control={form.control}
          name="replacesFees"
          title={t('dues.settings.replacesFees')}
          subtitle={t('dues.settings.replacesFeesHint')}
        />
      </Card>
      <SectionHeader title={t('dues.exemptions.title')} count={exemptMembershipIds.length} />
      <Text variant="caption" color="textSecondary">
        {t('dues.exemptions.hint')}
      </Text>
    </>
  );

  return (
    <ScreenFrame
      {...heading}
      footer={
        <Button
          label={t('common.save')}
          loading={update.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <ScreenList
        data={members}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === members.length - 1}>
            <ExemptionRow
              clubId={club.id}
              member={item}
              isExempt={exemptMembershipIds.includes(item.id)}
            />
          </ListCardItem>
        )}
      />
      <DiscardGuard enabled={form.formState.isDirty && !update.isPending && !update.isSuccess} />
    </ScreenFrame>
  );
}
