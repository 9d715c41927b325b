import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import type { Schemas } from '../../services/api/types';
import { formatDate } from '../../utils/formatDate';
import type { Score } from '../../utils/score';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';

interface GameNoticeProps {
  status: Schemas['GameStatus'];
  detail: Schemas['GameDetail'] | undefined;
  canScore: boolean;
  isUnsent: boolean;
}

/** Says why the score cannot be entered, or who entered it and until when it can be corrected. */
export function GameNotice({
  status,
  detail,
  canScore,
  isUnsent,
}: GameNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();

  if (isUnsent && status === 'final') {
    return <Banner message={t('scoring.notSent')} tone="warning" icon="queued" />;
  }
  if (status === 'void') {
    return (
      <EmptyState
        icon="block"
        tone="neutral"
        title={t('scoring.voided')}
        message={t('scoring.voidedDetail')}
      />
    );
  }
  if (status === 'planned') {
    return <Banner message={t('scoring.notStarted')} tone="neutral" icon="time" />;
  }
  if (status === 'live' && !canScore) {
    return <Banner message={t('scoring.readOnly')} tone="neutral" icon="info" />;
  }
  if (status === 'live' || !detail?.scoredBy) return null;

  const editWindow = detail.editableUntil
    ? t('scoring.editableUntil', {
        time: formatDate(detail.editableUntil, language, 'dayWithTime'),
      })
    : t('scoring.editWindowClosed');
  return (
    <Banner
      message={t('scoring.scoredBy', { name: detail.scoredBy })}
      detail={canScore ? editWindow : undefined}
      tone="neutral"
      icon="score"
    />
  );
}

interface DetailErrorBannerProps {
  onRetry: () => Promise<unknown>;
}

export function DetailErrorBanner({ onRetry }: DetailErrorBannerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Banner
      message={t('scoring.detailFailed')}
      tone="danger"
      icon="error"
      action={{ label: t('common.retry'), onPress: () => void onRetry() }}
    />
  );
}

interface InvalidScoreBannerProps {
  format: Schemas['GameFormat'];
}

export function InvalidScoreBanner({ format }: InvalidScoreBannerProps): ReactElement {
  const { t } = useTranslation();
  const { targetPoints: target, pointCap: cap } = format;

  return (
    <Banner
      message={t('scoring.errors.invalid_score')}
      detail={t(cap > target ? 'scoring.scoreRule' : 'scoring.scoreRuleWithoutDeuce', {
        target,
        cap,
      })}
      tone="danger"
      icon="error"
    />
  );
}

interface ScoreConflictBannerProps {
  /** The score that another phone saved. */
  score: Score;
  onAccept: () => void;
}

export function ScoreConflictBanner({ score, onAccept }: ScoreConflictBannerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Banner
      message={t('scoring.scoredElsewhere', { scoreA: score.a, scoreB: score.b })}
      detail={t('scoring.scoredElsewhereDetail')}
      tone="warning"
      icon="warning"
      action={{ label: t('scoring.useSavedScore'), onPress: onAccept }}
    />
  );
}
