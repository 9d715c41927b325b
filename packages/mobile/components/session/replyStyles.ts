import type { ReplyView } from '../../utils/replyView';
import type { ColorName, Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';

interface ReplyStyle {
  tone: Tone;
  /** The calendar mark, whose shape carries the meaning without its colour. */
  mark: IconName;
  markColor: ColorName;
}

const stylesByState: Record<ReplyView['state'], ReplyStyle> = {
  attending: { tone: 'primary', mark: 'dot', markColor: 'primaryGraphic' },
  undecided: { tone: 'warning', mark: 'triangle', markColor: 'warningGraphic' },
  absent: { tone: 'neutral', mark: 'cross', markColor: 'textSecondary' },
  waitlisted: { tone: 'violet', mark: 'waitlisted', markColor: 'violetGraphic' },
  notReplied: { tone: 'warning', mark: 'notReplied', markColor: 'neutral' },
  pendingVisitor: { tone: 'blue', mark: 'pending', markColor: 'blueGraphic' },
  rejected: { tone: 'neutral', mark: 'cross', markColor: 'textSecondary' },
};

const requestedStyle: ReplyStyle = { tone: 'blue', mark: 'pending', markColor: 'blueGraphic' };

export const cancelledStyle: ReplyStyle = { tone: 'danger', mark: 'block', markColor: 'danger' };

export function getReplyStyle(reply: ReplyView): ReplyStyle {
  return reply.isAttendanceRequested ? requestedStyle : stylesByState[reply.state];
}
