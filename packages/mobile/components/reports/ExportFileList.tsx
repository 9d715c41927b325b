import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

const FILES = [
  { kind: 'roster', icon: 'people' },
  { kind: 'attendance', icon: 'calendarCheck' },
  { kind: 'fees', icon: 'fee' },
] as const;

interface ExportFileListProps {
  renderAction?: (kind: (typeof FILES)[number]['kind'], name: string) => ReactNode;
}

export function ExportFileList({ renderAction }: ExportFileListProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ListCard>
      {FILES.map(({ kind, icon }) => {
        const name = t(`reports.export.files.${kind}.name`);
        return (
          <ListRow
            key={kind}
            icon={icon}
            title={name}
            subtitle={t(`reports.export.files.${kind}.description`)}
            trailing={renderAction?.(kind, name)}
          />
        );
      })}
    </ListCard>
  );
}
