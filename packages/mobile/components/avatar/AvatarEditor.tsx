import { useState, type ReactElement } from 'react';

import type { AvatarCategory } from '../../utils/avatarOptions';
import { Column } from '../ui/Stack';
import { AvatarEditorHeader } from './AvatarEditorHeader';
import { AvatarOptionGrid, type AvatarOptionGridProps } from './AvatarOptionGrid';

type AvatarEditorProps = Omit<AvatarOptionGridProps, 'category'>;

/** The editor as one block, for a host that scrolls it with its other content. */
export function AvatarEditor(props: AvatarEditorProps): ReactElement {
  const [category, setCategory] = useState<AvatarCategory>('hair');

  return (
    <Column>
      <AvatarEditorHeader {...props} category={category} onCategoryChange={setCategory} />
      <AvatarOptionGrid {...props} category={category} />
    </Column>
  );
}
