import type { ReactElement } from 'react';

import { useReplyLabel } from '../../hooks/useReplyLabel';
import type { ReplyView } from '../../utils/replyView';
import { Pill } from '../ui/Pill';
import { getReplyStyle } from './replyStyles';

interface ReplyPillProps {
  reply: ReplyView;
}

export function ReplyPill({ reply }: ReplyPillProps): ReactElement {
  const getReplyLabel = useReplyLabel();

  return (
    <Pill
      label={getReplyLabel(reply)}
      tone={getReplyStyle(reply).tone}
      icon={reply.isUnsent ? 'queued' : undefined}
    />
  );
}
