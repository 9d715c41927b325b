import { createTextRules } from './form';

export const DISPLAY_NAME_RULES = createTextRules({ required: true, maxLength: 40 });
