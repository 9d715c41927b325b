import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguageStore } from '../../store/languageStore';
import { ListRow } from '../ui/ListRow';
import { SelectSheet } from '../ui/SelectSheet';

const PREFERENCES = ['system', 'ja', 'en'] as const;

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { preference, setPreference } = useLanguageStore();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="language"
        title={t('settings.language.title')}
        value={t(`settings.language.${preference}`)}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('settings.language.title')}
        options={PREFERENCES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
        value={preference}
        onSelect={setPreference}
      />
    </>
  );
}
