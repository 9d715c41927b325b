import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../ui/TextField';

interface MemberSearchFieldProps {
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function MemberSearchField({
  value,
  onChange,
  autoFocus,
}: MemberSearchFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('roster.search')}
      placeholder={t('roster.searchPlaceholder')}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
    />
  );
}
