import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const BENEFIT_GROUPS = [
  {
    group: 'personal',
    benefits: [
      { key: 'statistics', icon: 'statistics' },
      { key: 'goals', icon: 'goal' },
      { key: 'avatar', icon: 'sparkles' },
    ],
  },
  {
    group: 'organiser',
    benefits: [
      { key: 'schedule', icon: 'repeat' },
      { key: 'reminders', icon: 'reminder' },
      { key: 'accounts', icon: 'receipt' },
      { key: 'pairing', icon: 'options' },
    ],
  },
] as const;

export function ProBenefits(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {BENEFIT_GROUPS.map(({ group, benefits }) => (
        <Fragment key={group}>
          <SectionHeader title={t(`pro.groups.${group}`)} />
          <ListCard>
            {benefits.map(({ key, icon }) => (
              <ListRow
                key={key}
                icon={icon}
                tone="violet"
                title={t(`pro.benefits.${key}.title`)}
                subtitle={t(`pro.benefits.${key}.detail`)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
}
