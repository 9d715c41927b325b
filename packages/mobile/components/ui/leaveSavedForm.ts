import { i18n } from '../../locales/i18n';
import { showToast } from '../../utils/toast';
import { navigateBack } from './ScreenHeader';

/** Confirms the save and returns to the previous screen. */
export function leaveSavedForm(): void {
  showToast(i18n.t('common.saved'));
  navigateBack();
}
