import type { IconName } from '@hanewa/mobile/constants/icons';

export interface MenuAction {
  title: string;
  subtitle?: string;
  icon: IconName;
  run: () => Promise<void> | void;
}
