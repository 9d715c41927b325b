import type { Board } from '../../utils/boardView';

export interface BoardSheetProps {
  visible: boolean;
  onClose: () => void;
  sessionId: string;
  board: Board;
}
